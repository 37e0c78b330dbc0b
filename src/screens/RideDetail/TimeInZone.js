import { useTranslation } from 'react-i18next';

import { TimeInZoneBar } from '../../components';
import { Section } from './Section';

export function TimeInZone({ analysis: { zoneMode, zoneTimesS } }) {
  const { t } = useTranslation('rides');

  return (
    <Section title={t('zones.title')} note={t(`charts.channels.${zoneMode}`)}>
      <TimeInZoneBar secondsByZone={zoneTimesS} />
    </Section>
  );
}
