import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ListGroup, ListRow, Text, ValueText } from '../../components';
import { describeThresholdEntry } from './describeThresholdEntry';

const ICONS_BY_KIND = { ftp_w: Zap, thr_hr: HeartPulse, weight_kg: Weight };
const PAGE_SIZE = 20;

/** `entries` are ordered newest first. */
export function ThresholdHistory({ entries, units }) {
  const { t } = useTranslation('account');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const renderEntry = (entry, index) => {
    const previousEntry = entries.slice(index + 1).find(({ kind }) => kind === entry.kind);
    const { title, date, change, value, unit } = describeThresholdEntry(
      entry,
      previousEntry,
      units,
    );
    return (
      <ListRow
        key={`${entry.kind}/${entry.effectiveDate}`}
        accessible
        icon={ICONS_BY_KIND[entry.kind]}
        title={title}
        subtitle={date}
        value={change}
        trailing={<ValueText variant="headline" value={value} unit={unit} />}
      />
    );
  };

  if (entries.length === 0) {
    return <Text tone="muted">{t('zones.historyEmpty')}</Text>;
  }
  return (
    <>
      <ListGroup footnote={t('zones.effectiveDateNote')}>
        {entries.slice(0, visibleCount).map(renderEntry)}
      </ListGroup>
      {entries.length > visibleCount && (
        <ActionButton
          variant="text"
          label={t('zones.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
