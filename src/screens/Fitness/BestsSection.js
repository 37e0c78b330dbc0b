import { useTranslation } from 'react-i18next';

import { useListPersonalBestsQuery } from '../../data/fitness';
import { BestsCard } from './BestsCard';
import { FitnessSection } from './FitnessSection';
import { SectionContent } from './SectionContent';

export function BestsSection() {
  const { t } = useTranslation('fitness');
  const query = useListPersonalBestsQuery();

  return (
    <FitnessSection title={t('bests.title')}>
      <SectionContent query={query}>{({ items }) => <BestsCard bests={items} />}</SectionContent>
    </FitnessSection>
  );
}
