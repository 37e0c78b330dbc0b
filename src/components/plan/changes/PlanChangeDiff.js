import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Card, Divider, Overline, StatusBanner, Text, TintedCard } from '../..';
import { useStyles } from '../../../theme';
import { DiffRow } from './DiffRow';
import { buildDiffRows } from './diffRows';
import { LaterWeeks } from './LaterWeeks';
import { RaceDayEffect } from './RaceDayEffect';

// A new goal changes hundreds of workouts, so the rows are revealed a page at a time.
const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

function CardRow({ row }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <DiffRow row={row}>
        <Divider />
        <Text>{row.reason}</Text>
      </DiffRow>
    </Card>
  );
}

function InlineRow({ row, previousRow }) {
  return (
    <DiffRow row={row}>
      {row.reason !== previousRow?.reason && <Text variant="caption">{row.reason}</Text>}
      <Divider />
    </DiffRow>
  );
}

/** Shows a PlanChange's `diff`. `isInline` omits the cards, for use inside another card. */
export function PlanChangeDiff({ diff, isInline }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  const rows = useMemo(() => buildDiffRows(diff.items), [diff.items]);

  const hiddenRowCount = rows.length - visibleRowCount;
  const Row = isInline ? InlineRow : CardRow;
  const Section = isInline ? View : Card;
  const RaceDaySection = isInline ? View : TintedCard;
  const sectionStyle = isInline ? styles.inlineSection : styles.card;

  return (
    <View style={styles.sections}>
      {diff.conflicts.length > 0 && (
        <StatusBanner title={t('diff.conflictTitle')} message={diff.conflicts.join('\n')} />
      )}
      {rows.length === 0 && (
        <Section style={sectionStyle}>
          <Text>{t(diff.laterWeeks.length > 0 ? 'diff.onlyLaterWeeks' : 'diff.empty')}</Text>
        </Section>
      )}
      {rows.slice(0, visibleRowCount).map((row, index) => (
        <Row key={row.id} row={row} previousRow={rows[index - 1]} />
      ))}
      {hiddenRowCount > 0 && (
        <ActionButton
          variant="secondary"
          size="medium"
          label={t('diff.showMore', { count: hiddenRowCount })}
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        />
      )}
      {diff.raceDay && (
        <RaceDaySection style={sectionStyle}>
          <Overline icon={Flag} tone="brand">
            {t('diff.raceDay')}
          </Overline>
          <RaceDayEffect raceDay={diff.raceDay} />
        </RaceDaySection>
      )}
      {diff.laterWeeks.length > 0 && (
        <Section style={sectionStyle}>
          <LaterWeeks weeks={diff.laterWeeks} />
        </Section>
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  sections: { gap: spacing.listGap },
  card: { paddingVertical: spacing[12] },
  inlineSection: { gap: spacing[6], paddingVertical: spacing[4] },
});
