import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

const MIN_TIMESTAMP_GAP_MINUTES = 60;

function startsConversation(message, previousMessage) {
  return (
    !previousMessage ||
    differenceInMinutes(parseISO(message.createdAt), parseISO(previousMessage.createdAt)) >=
      MIN_TIMESTAMP_GAP_MINUTES
  );
}

/** `messages` and the result are newest first; `unsentItems` is oldest first. */
export function buildThreadRows(messages, unsentItems) {
  const unsentRows = unsentItems.map(item => ({ id: item.id, unsentItem: item })).reverse();
  const messageRows = messages.map((message, index) => ({
    id: message.id,
    message,
    hasTimestamp: startsConversation(message, messages[index + 1]),
  }));
  return [...unsentRows, ...messageRows];
}
