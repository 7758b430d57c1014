import type { Message } from '@/shared/api';
import { buildMessage, buildMessages } from '@/shared/api/chat/chat.fixtures';
import type { Thread } from '@/shared/api/chat/thread';
import { buildCapRaise, buildOrder } from '@/shared/api/orders.fixtures';

import { buildRows } from './rows';

function buildThreadRows(messages: Message[], overrides?: Partial<Thread>, order = buildOrder()) {
  const lastSequence = messages.length;
  const range = { firstSequence: 1, syncedSequence: lastSequence, lastSequence };
  return buildRows({
    thread: { messages, readMarks: [], readOnlyAt: null, ...range, ...overrides },
    order,
    entries: [],
    userId: 'user-1',
    soleRecipientId: 'shopper-1',
    isOnline: true,
  });
}

test('a new day starts at midnight in Lusaka', () => {
  const rows = buildThreadRows([
    buildMessage(1, { sentAt: '2026-03-04T21:59:00Z' }),
    buildMessage(2, { sentAt: '2026-03-04T22:00:00Z' }),
    buildMessage(3, { sentAt: '2026-03-05T00:30:00Z' }),
  ]);

  expect(rows.map(({ type }) => type)).toEqual(['day', 'text', 'day', 'text', 'text']);
});

test('a card sits between the messages before and after it', () => {
  const order = buildOrder({ capRaises: [buildCapRaise({ createdAt: '2026-03-04T08:00:01.5Z' })] });

  const rows = buildThreadRows(buildMessages(2), {}, order);

  expect(rows.map(({ type }) => type)).toEqual(['day', 'text', 'capRaise', 'text']);
});

test("after a gap only the user's own messages are shown", () => {
  const messages = [buildMessage(1), buildMessage(3), buildMessage(4, { senderId: 'user-1' })];

  const rows = buildThreadRows(messages, { syncedSequence: 1 });

  expect(rows.slice(1).map(({ key }) => key)).toEqual(['message-1', 'message-4']);
});

test('a sender whom the header does not name is named once per run', () => {
  const courier = { senderId: 'courier-1', senderName: 'Joseph T.' };

  const rows = buildThreadRows([
    buildMessage(1),
    buildMessage(2, courier),
    buildMessage(3, courier),
  ]);

  const names = rows.flatMap(row => ('content' in row ? [row.content.sender?.senderName] : []));
  expect(names).toEqual([undefined, 'Joseph T.', undefined]);
});

test("the current shopper is named after a former shopper's message", () => {
  const rows = buildThreadRows([
    buildMessage(1, { senderId: 'shopper-0', senderName: 'Luyando M.' }),
    buildMessage(2, { senderId: 'user-1' }),
    buildMessage(3),
  ]);

  expect(rows.at(-1)).toMatchObject({ content: { sender: { senderName: 'Mutale B.' } } });
});

test("a late joiner's read mark does not cover messages from before they joined", () => {
  const messages = [1, 2].map(sequence => buildMessage(sequence, { senderId: 'user-1' }));
  const mark = { orderId: 'order-1', userId: 'courier-1', firstSequence: 2, readSequence: 2 };

  const rows = buildThreadRows(messages, { readMarks: [mark] });

  expect(rows.flatMap(row => ('content' in row ? row.content.status : []))).toEqual([
    'sent',
    'read',
  ]);
});
