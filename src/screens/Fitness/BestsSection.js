import { SectionContent } from '../../components';
import { useListPersonalBestsQuery } from '../../data/fitness';
import { BestsCard } from './BestsCard';
import { FitnessSection } from './FitnessSection';

export function BestsSection({ children, ...headerProps }) {
  const query = useListPersonalBestsQuery();

  return (
    <FitnessSection {...headerProps}>
      <SectionContent query={query}>{({ items }) => <BestsCard bests={items} />}</SectionContent>
      {children}
    </FitnessSection>
  );
}
