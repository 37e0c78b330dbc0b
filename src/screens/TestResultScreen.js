import { useNavigation, useRoute } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  EmptyPlaceholder,
  Glow,
  Headline,
  Overline,
  Screen,
  StatRow,
  Text,
} from '../components';
import { ZoneIllustration } from '../components/account/ZoneIllustration';
import { TestResultActions } from '../components/player/TestResultActions';
import { useRider } from '../data/rider';
import { formatNumber, formatSigned } from '../format';
import { THRESHOLDS_BY_TEST_KIND } from '../player/thresholdTests';
import { DarkScope, useStyles } from '../theme';

export function TestResultScreen() {
  const navigation = useNavigation();
  const { outboxId, ...testResult } = useRoute().params;

  const openRide = () => navigation.replace('RideDetail', { outboxId });

  return (
    <DarkScope>
      {testResult.result === null ? (
        <MissingResult testKind={testResult.testKind} onDone={openRide} />
      ) : (
        <ResultConfirmation testResult={testResult} onDone={openRide} />
      )}
    </DarkScope>
  );
}

function ResultConfirmation({ testResult, onDone }) {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const rider = useRider();

  const { testKind, result } = testResult;
  const { field, metric } = THRESHOLDS_BY_TEST_KIND[testKind];
  const currentValue = rider[field];
  const unit = t(`metrics.${metric}.unit`);

  return (
    <Screen
      background={<Glow preset="signIn" />}
      contentStyle={styles.content}
      footer={<TestResultActions {...testResult} onDone={onDone} />}
    >
      <ZoneIllustration style={styles.illustration} />
      <View style={styles.heading}>
        <Overline>{t('tests.complete')}</Overline>
        <Headline>{t(`tests.${testKind}.resultTitle`)}</Headline>
        <Text variant="playerTimer">
          {formatNumber(result)}
          <Text variant="title1" tone="muted">{` ${unit}`}</Text>
        </Text>
        <Text variant="bodyLarge" tone="muted">
          {t(`tests.${testKind}.resultMessage`)}
        </Text>
      </View>
      {Boolean(currentValue) && (
        <Card>
          <StatRow
            stats={[
              { label: t('tests.before'), value: formatNumber(currentValue), unit },
              { label: t('tests.today'), value: formatNumber(result), unit },
              {
                label: t('tests.change'),
                value: formatSigned(result - currentValue),
                unit,
                tone: 'brand',
              },
            ]}
          />
        </Card>
      )}
    </Screen>
  );
}

function MissingResult({ testKind, onDone }) {
  const { t } = useTranslation('player');

  return (
    <Screen>
      <EmptyPlaceholder
        icon={Gauge}
        title={t('tests.missingTitle')}
        message={t(`tests.${testKind}.missingMessage`)}
        actionLabel={t('tests.openRide')}
        onActionPress={onDone}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing[20] },
  illustration: { flexGrow: 1, marginHorizontal: -spacing.screenInset },
  heading: { gap: spacing[8] },
});
