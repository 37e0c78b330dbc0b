import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonGroup, StatusBanner } from '..';
import { useTheme } from '../../theme';

const SKELETON_HEIGHT = 160;

/** QueryContent for one section of a screen: its placeholders take the space of a card. */
export function SectionContent({ query, children }) {
  const { t } = useTranslation('fitness');
  const { radii } = useTheme();

  if (query.data) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <StatusBanner
        title={t('sectionErrorTitle')}
        message={query.error.message}
        actionLabel={t('common:actions.retry')}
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
