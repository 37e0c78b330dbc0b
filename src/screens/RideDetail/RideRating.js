import { findLast } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RpeSelector, StatusLabel, useResultToast } from '../../components';
import { useUploadState } from '../../components/rides/imports/useUploadState';
import { getRideTitle } from '../../components/rides/rideText';
import { useOutbox, useOutboxItems } from '../../data/outbox';
import { RIDE_CHANGE_TAGS } from '../../data/rides';
import { useStyles } from '../../theme';

function RatingStatus({ item }) {
  const { icon, tone, message, isSending } = useUploadState(item);
  return !isSending && <StatusLabel icon={icon} tone={tone} label={message} />;
}

/** Rates a saved ride or, while `ride` has no id, the ride that is queued as `outboxId`. */
export function RideRating({ ride, outboxId }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);
  const reportResult = useResultToast();
  const { enqueueWrite } = useOutbox();
  const ratingItems = useOutboxItems('rating');
  // Covers the time between the tap and the refetched ride.
  const [tappedRpe, setTappedRpe] = useState(null);
  if (tappedRpe !== null && tappedRpe === ride.rpe && ratingItems.length === 0) {
    setTappedRpe(null);
  }

  const unsentItem = findLast(ratingItems, item => [ride.id, outboxId].includes(item.meta.rideKey));
  const pendingRpe = unsentItem?.status === 'rejected' ? null : (tappedRpe ?? unsentItem?.meta.rpe);

  const handleChange = async rpe => {
    setTappedRpe(rpe);
    const write = {
      kind: 'rating',
      title: t('rating.outboxTitle', { title: getRideTitle(ride), rpe }),
      request: { method: 'PATCH', url: `/rides/${ride.id ?? ':parentId'}`, body: { rpe } },
      parentId: ride.id ? undefined : outboxId,
      invalidates: RIDE_CHANGE_TAGS,
      meta: { rideKey: ride.id ?? outboxId, rpe },
    };
    const { error } = await reportResult(enqueueWrite(write));
    if (error) {
      setTappedRpe(null);
    }
  };

  return (
    <View style={styles.container}>
      <RpeSelector value={pendingRpe ?? ride.rpe} onChange={handleChange} />
      {unsentItem && <RatingStatus item={unsentItem} />}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing[8] },
});
