import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  ListGroup,
  ListRow,
  SwitchRow,
  useOpenLink,
  useResultToast,
  useToast,
} from '../../components';
import {
  useEnableCalendarFeedMutation,
  useGetCalendarFeedQuery,
  useRevokeCalendarFeedMutation,
} from '../../data/connections';
import { useServices } from '../../ServicesContext';

export function CalendarFeedGroup() {
  const { t } = useTranslation('connections');
  const { links } = useServices();
  const showToast = useToast();
  const openLink = useOpenLink();
  const reportResult = useResultToast();
  const feed = useGetCalendarFeedQuery().data;
  const [enableFeed] = useEnableCalendarFeedMutation();
  const [revokeFeed, revokeRequest] = useRevokeCalendarFeedMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const isEnabled = Boolean(feed?.url);

  const handleEnable = () => reportResult(enableFeed());

  async function handleRevoke() {
    const { error } = await revokeFeed();
    setIsConfirming(Boolean(error));
  }

  // The webcal scheme makes a calendar app subscribe, where https would import the entries once.
  const handleSubscribe = () =>
    openLink(feed.url.replace(/^https?/, 'webcal'), t('feed.noCalendarApp'));

  const handleShare = () =>
    links
      .shareUrl(feed.url)
      .catch(() => showToast({ tone: 'error', message: t('feed.shareFailed') }));

  if (!feed) {
    return null;
  }
  return (
    <>
      <ListGroup title={t('feed.heading')} footnote={isEnabled && t('feed.privacy')}>
        <SwitchRow
          icon={CalendarDays}
          title={t('feed.title')}
          subtitle={t('feed.description')}
          value={isEnabled}
          onChange={isEnabled ? () => setIsConfirming(true) : handleEnable}
        />
        {isEnabled && (
          <ListRow icon={CalendarPlus} title={t('feed.subscribe')} onPress={handleSubscribe} />
        )}
        {isEnabled && <ListRow icon={Share} title={t('feed.share')} onPress={handleShare} />}
      </ListGroup>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        overline={t('feed.heading')}
        title={t('feed.revokeTitle')}
        message={t('feed.revokeMessage')}
        confirmLabel={t('feed.revokeConfirm')}
        isLoading={revokeRequest.isLoading}
        errorMessage={revokeRequest.error?.message}
        onConfirm={handleRevoke}
      />
    </>
  );
}
