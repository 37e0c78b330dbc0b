import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListGroup, ListRow, Sheet, Sparkline, Stat, Text } from '../../../components';
import { EmptyCard } from '../../../components/fitness/EmptyCard';
import { formatDate, formatDuration, formatNumber } from '../../../format';
import { useStyles } from '../../../theme';
import { AnalyticTile } from './AnalyticTile';

const CHANGE_CONTEXT_BY_SIGN = { '-1': 'down', 0: 'level', 1: 'up' };
const TREND_HEIGHT = 64;

const listScores = ({ trend }) => trend.map(point => point.score);

function describeChange(t, { score, trend }) {
  const change = score - trend[0].score;
  return t('durability.change', {
    context: trend.length > 1 ? CHANGE_CONTEXT_BY_SIGN[Math.sign(change)] : 'first',
    change: Math.abs(change),
    date: formatDate(trend[0].date, 'dayMonthShort'),
  });
}

function DurabilityDetails({ durability, work }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);

  const change = describeChange(t, durability);

  return (
    <>
      <Card style={styles.card}>
        <Stat label={change} value={formatNumber(durability.score)} unit={t('durability.unit')} />
        {durability.trend.length > 1 && (
          <Sparkline
            values={listScores(durability)}
            height={TREND_HEIGHT}
            accessibilityLabel={change}
          />
        )}
      </Card>
      <ListGroup footnote={t('durability.late', { work })}>
        {durability.efforts.map(({ durationS, bestWatts, fatiguedWatts }) => (
          <ListRow
            key={durationS}
            title={t('durability.effort', { duration: formatDuration(durationS) })}
            subtitle={t('durability.effortPower', {
              late: formatNumber(fatiguedWatts),
              best: formatNumber(bestWatts),
            })}
            trailing={
              <Text variant="title2">
                {t('durability.percent', {
                  percent: formatNumber((100 * fatiguedWatts) / bestWatts),
                })}
              </Text>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

/** `workKj` is null for a rider without a weight. */
export function Durability({ durability, workKj }) {
  const { t } = useTranslation('fitness');
  const [isOpen, setIsOpen] = useState(false);

  const work = formatNumber(workKj);

  return (
    <>
      <AnalyticTile
        title={t('durability.title')}
        value={durability && formatNumber(durability.score)}
        unit={t('durability.unit')}
        trend={durability ? listScores(durability) : []}
        caption={durability ? describeChange(t, durability) : t('durability.hint')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={t('analytics.title')}
        title={t('durability.title')}
      >
        <Text>{t('durability.explanation')}</Text>
        {durability ? (
          <DurabilityDetails durability={durability} work={work} />
        ) : (
          <EmptyCard message={workKj ? t('durability.empty', { work }) : t('profile.noWeight')} />
        )}
      </Sheet>
    </>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[10] },
});
