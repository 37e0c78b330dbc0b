import { useNavigation, useRoute } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  Card,
  EmptyPlaceholder,
  Glow,
  Headline,
  Overline,
  Screen,
  StatRow,
  Text,
  useToast,
} from '../components';
import { useOutbox } from '../data/outbox';
import { useRider } from '../data/rider';
import { formatNumber, formatSigned } from '../format';
import { DarkScope, useStyles } from '../theme';

const THRESHOLDS = {
  ramp: { field: 'ftpW', metric: 'power' },
  threshold_hr: { field: 'thrHr', metric: 'heartRate' },
};

export function TestResultScreen() {
  const navigation = useNavigation();
  const { outboxId, testKind, result } = useRoute().params;

  const openRide = () => navigation.replace('RideDetail', { outboxId });

  return (
    <DarkScope>
      {result === null ? (
        <MissingResult testKind={testKind} onDone={openRide} />
      ) : (
        <ResultConfirmation testKind={testKind} result={result} onDone={openRide} />
      )}
    </DarkScope>
  );
}

function ResultConfirmation({ testKind, result, onDone }) {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const rider = useRider();
  const { enqueueWrite } = useOutbox();
  const showToast = useToast();

  const { field, metric } = THRESHOLDS[testKind];
  const currentValue = rider[field];
  const unit = t(`metrics.${metric}.unit`);
  const formatValue = value => t(`metrics.${metric}.value`, { value });

  const acceptResult = () =>
    enqueueWrite({
      kind: 'threshold',
      title: t(`tests.${testKind}.outboxTitle`, { value: result }),
      request: { method: 'PUT', url: '/me', body: { [field]: result } },
      invalidates: ['me', 'plan', 'rides', 'fitness'],
    }).then(onDone, () => showToast({ tone: 'error', message: t('end.saveFailedMessage') }));

  return (
    <Screen
      background={<Glow preset="paywall" />}
      contentStyle={styles.content}
      footer={
        <>
          <ActionButton
            label={t('tests.accept', { value: formatValue(result) })}
            onPress={acceptResult}
          />
          <ActionButton
            label={
              currentValue
                ? t('tests.keep', { value: formatValue(currentValue) })
                : t('tests.decline')
            }
            variant="text"
            size="medium"
            onPress={onDone}
          />
        </>
      }
    >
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
  content: { justifyContent: 'center', gap: spacing[24] },
  heading: { gap: spacing[8] },
});
