import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { RIDE_ITEM_KINDS } from '../../data/rides';
import { signOut } from '../../data/session/auth';
import { ConfirmSheet, StatusBanner } from '..';
import { useOutboxItems } from '../../data/outbox';
import { useStoredRecordings } from '../../data/recordings';

export function SignOutSheet({ isOpen, onClose }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const unsentItems = useOutboxItems();
  const { recordings, reloadRecordings } = useStoredRecordings();

  useEffect(() => {
    if (isOpen) {
      reloadRecordings();
    }
  }, [isOpen, reloadRecordings]);

  const hasUnsentItems = unsentItems.length + recordings.length > 0;
  const rideCount =
    recordings.length + unsentItems.filter(item => RIDE_ITEM_KINDS.includes(item.kind)).length;
  const warningTitle =
    rideCount > 0
      ? t('signOut.unsentRides', { count: rideCount })
      : t('signOut.unsentItems', { count: unsentItems.length });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      overline={t('you.account')}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={hasUnsentItems ? t('signOut.confirmAndDiscard') : t('signOut.confirm')}
      isDestructive={hasUnsentItems}
      onConfirm={() => dispatch(signOut())}
    >
      {hasUnsentItems && <StatusBanner title={warningTitle} message={t('signOut.unsentMessage')} />}
    </ConfirmSheet>
  );
}
