import { buildMessage } from '../../../testing/builders/coach';
import { buildThreadRows } from './threadRows';

test('timestamps the first message and each one that follows a long gap', () => {
  const messages = ['12:00', '09:05', '09:00'].map(time =>
    buildMessage({ createdAt: `2027-04-16T${time}:00Z` }),
  );

  const rows = buildThreadRows(messages, []);

  expect(rows.map(row => row.hasTimestamp)).toEqual([true, false, true]);
});

test('orders unsent messages as the newest rows', () => {
  const rows = buildThreadRows([buildMessage({ id: 'sent' })], [{ id: 'first' }, { id: 'second' }]);

  expect(rows.map(row => row.id)).toEqual(['second', 'first', 'sent']);
});
