import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionContent } from '../../../components';
import { useGetPowerAnalyticsQuery } from '../../../data/fitness';
import { useStyles } from '../../../theme';
import { BestsSection } from '../BestsSection';
import { Breakthroughs } from './Breakthroughs';
import { Durability } from './Durability';
import { PowerCurve } from './PowerCurve';
import { RiderProfile } from './RiderProfile';
import { WPrime } from './WPrime';

export function PremiumAnalytics() {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);
  const query = useGetPowerAnalyticsQuery();

  const analytics = query.data;

  return (
    <>
      <BestsSection
        title={t('profile.title')}
        trailing={analytics && <RiderProfile analytics={analytics} />}
      >
        <SectionContent query={query}>
          {() => (
            <View style={styles.tiles}>
              <WPrime model={analytics.powerModel} balance={analytics.recentBalance} />
              <Durability durability={analytics.durability} workKj={analytics.durabilityWorkKj} />
            </View>
          )}
        </SectionContent>
      </BestsSection>
      {analytics && (
        <>
          <PowerCurve points={analytics.powerCurve} model={analytics.powerModel} />
          <Breakthroughs
            breakthroughs={analytics.breakthroughs}
            hasModel={analytics.powerModel !== null}
          />
        </>
      )}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  tiles: { flexDirection: 'row', gap: spacing.listGap },
});
