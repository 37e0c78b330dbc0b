import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { Glow, PlaceholderScrollView, QueryContent, Screen, useResultToast } from '../components';
import {
  useGetCoachStatusQuery,
  useListMessagesInfiniteQuery,
  useMarkThreadReadMutation,
} from '../data/coach';
import { sendMessage } from '../data/coachOutbox';
import { useServices } from '../ServicesContext';
import { CoachHeader } from './Coach/CoachHeader';
import { Composer } from './Coach/Composer';
import { QuotaCounter } from './Coach/QuotaCounter';
import { Thread } from './Coach/Thread';
import { ThreadSkeleton } from './Coach/ThreadSkeleton';
import { useUnsentMessages } from './Coach/useUnsentMessages';

export function CoachScreen() {
  const { t } = useTranslation('coach');
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const reportResult = useResultToast();
  const isFocused = useIsFocused();
  const messagesQuery = useListMessagesInfiniteQuery();
  const { data: status } = useGetCoachStatusQuery();
  const [markThreadRead] = useMarkThreadReadMutation();
  const unsentItems = useUnsentMessages();

  const unreadCount = status?.unreadCount ?? 0;
  const quota = status?.quota;

  useEffect(() => {
    if (isFocused && unreadCount > 0) {
      markThreadRead();
    }
  }, [isFocused, markThreadRead, unreadCount]);

  const handleSend = text => {
    haptics.trigger('selection');
    Keyboard.dismiss();
    reportResult(dispatch(sendMessage(text)));
  };

  const thread = <Thread query={messagesQuery} unsentItems={unsentItems} onSend={handleSend} />;
  const renderPlaceholder = placeholder =>
    unsentItems.length > 0 ? thread : <PlaceholderScrollView>{placeholder}</PlaceholderScrollView>;

  return (
    <Screen
      isScrollable={false}
      background={<Glow preset="coach" />}
      header={<CoachHeader hasThread={Boolean(messagesQuery.data) || unsentItems.length > 0} />}
      footer={
        <>
          {quota?.weeklyCount > 0 && <QuotaCounter quota={quota} />}
          <Composer onSend={handleSend} />
        </>
      }
    >
      <QueryContent
        query={messagesQuery}
        errorTitle={t('thread.errorTitle')}
        skeleton={<ThreadSkeleton />}
        renderPlaceholder={renderPlaceholder}
      >
        {() => thread}
      </QueryContent>
    </Screen>
  );
}
