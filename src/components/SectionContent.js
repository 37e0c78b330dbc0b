import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme';
import { Skeleton, SkeletonGroup } from './feedback/Skeleton';
import { StatusBanner } from './feedback/StatusBanner';

const SKELETON_HEIGHT = 160;

/** QueryContent for one section of a screen: its placeholders take the space of a card. */
export function SectionContent({ query, children }) {
  const { t } = useTranslation();
  const { radii } = useTheme();

  if (query.data) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <StatusBanner
        title={t('loadError.sectionTitle')}
        message={query.error.message}
        actionLabel={t('actions.retry')}
        onActionPress={() => query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />
    </SkeletonGroup>
  );
}
