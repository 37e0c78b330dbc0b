import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  EmptyPlaceholder,
  OfflineBanner,
  Screen,
  ScreenList,
  StackHeader,
} from '../components';
import { useOutbox, useOutboxItems } from '../data/outbox';
import { OutboxItemCard } from './Outbox/OutboxItemCard';

export function OutboxScreen() {
  const { t } = useTranslation('account');
  const items = useOutboxItems();
  const { discardItem, retryItem } = useOutbox();
  const [discardId, setDiscardId] = useState(null);

  const itemToDiscard = items.find(item => item.id === discardId);

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('outbox.title')} />}>
      <OfflineBanner message={t('outbox.offline')} />
      <ScreenList
        data={items}
        renderItem={({ item }) => (
          <OutboxItemCard
            item={item}
            onRetry={() => retryItem(item.id)}
            onDiscard={() => setDiscardId(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon={Check}
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
      />
      <ConfirmSheet
        isOpen={itemToDiscard !== undefined}
        onClose={() => setDiscardId(null)}
        title={t('outbox.discardTitle')}
        message={t('outbox.discardMessage', { title: itemToDiscard?.title })}
        confirmLabel={t('outbox.discardConfirm')}
        isDestructive
        onConfirm={() => discardItem(discardId)}
      />
    </Screen>
  );
}
