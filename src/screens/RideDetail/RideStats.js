import { useTranslation } from 'react-i18next';

import { Card, Stat, useHasShortLines } from '../../components';
import { useRider } from '../../data/rider';
import { formatDuration, formatNumber } from '../../format';
import { useStyles } from '../../theme';
import { Section } from './Section';
import { getChannelUnit, listRideStats } from './statValues';

function StatGrid({ title, stats }) {
  const styles = useStyles(createStyles);
  const hasShortLines = useHasShortLines();

  if (stats.length === 0) {
    return null;
  }

  return (
    <Section title={title}>
      <Card style={styles.grid}>
        {stats.map(stat => (
          <Stat
            key={stat.label}
            variant="title2"
            style={hasShortLines ? styles.half : styles.third}
            {...stat}
          />
        ))}
      </Card>
    </Section>
  );
}

export function RideStats({ ride, bestEfforts }) {
  const { t } = useTranslation('rides');
  const { units } = useRider();

  const effortStats = bestEfforts.map(({ durationS, watts }) => ({
    label: formatDuration(durationS),
    value: formatNumber(watts),
    unit: getChannelUnit('power'),
    tone: ride.personalBests.some(best => best.durationS === durationS) ? 'warning' : 'default',
  }));

  return (
    <>
      <StatGrid title={t('bests.title')} stats={effortStats} />
      <StatGrid title={t('stats.title')} stats={listRideStats(ride, units)} />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing[14] },
  half: { width: '50%' },
  third: { width: '33.3%' },
});
