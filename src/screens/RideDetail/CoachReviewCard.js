import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  LockedCard,
  Skeleton,
  SkeletonGroup,
  Text,
  TintedCard,
} from '../../components';
import { CoachText } from '../../components/coach/CoachText';
import { useGetRideReviewQuery } from '../../data/coach';
import { useRider } from '../../data/rider';
import { useStyles } from '../../theme';

function ReviewContent({ rideId }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);
  const { currentData: review, isError, refetch } = useGetRideReviewQuery(rideId);

  if (review) {
    return <CoachText text={review.text} variant="body" />;
  }
  if (isError) {
    return (
      <>
        <Text tone="muted">{t('review.error')}</Text>
        <ActionButton
          variant="secondary"
          size="medium"
          label={t('review.retry')}
          onPress={() => refetch()}
        />
      </>
    );
  }
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="100%" height={14} />
      <Skeleton width="70%" height={14} />
    </SkeletonGroup>
  );
}

export function CoachReviewCard({ rideId }) {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const { tier } = useRider();

  if (tier !== 'premium') {
    return (
      <LockedCard
        label={t('review.locked')}
        onPress={() => navigation.navigate('Paywall', { reason: 'review_locked' })}
      />
    );
  }
  return (
    <TintedCard icon={MessageCircle} overline={t('review.overline')}>
      <ReviewContent rideId={rideId} />
    </TintedCard>
  );
}

const createStyles = ({ spacing }) => ({
  skeleton: { gap: spacing[8], paddingVertical: spacing[4] },
});
