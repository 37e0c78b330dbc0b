import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import { insertExchange } from '../../data/coach';
import { MESSAGE_KIND } from '../../data/coachOutbox';
import { useOutboxItems } from '../../data/outbox';
import { itemSent } from '../../data/outbox/outboxState';
import { useActionListener } from '../../data/useActionListener';

/** Returns the outbox's messages, oldest first, and moves each to the thread once it is sent. */
export function useUnsentMessages() {
  const dispatch = useDispatch();
  const items = useOutboxItems(MESSAGE_KIND);

  useActionListener(itemSent, ({ id, response }) => {
    if (items.some(item => item.id === id)) {
      dispatch(insertExchange(response));
      AccessibilityInfo.announceForAccessibility(response.reply.text);
    }
  });

  return items;
}
