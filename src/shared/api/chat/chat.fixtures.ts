import { fakeApi } from '@testing';

import type { Message, MessagePage } from '@/shared/api';

export const ORDER_ID = 'order-1';
export const LIST_ROUTE = 'GET /orders/:id/messages';
export const SEND_ROUTE = 'POST /orders/:id/messages';
export const READ_ROUTE = 'POST /orders/:id/messages/read';

/** A message from the shopper. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    orderId: ORDER_ID,
    sequence,
    clientId: null,
    senderId: 'shopper-1',
    senderName: 'Mutale B.',
    senderRole: 'shopper',
    text: `Message ${sequence}`,
    imageUrl: null,
    sentAt: new Date(Date.UTC(2026, 2, 4, 8, 0, sequence)).toISOString(),
    ...overrides,
  };
}

export function buildMessages(count: number): Message[] {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1));
}

/** Pages `messages` as the server does, and appends what the signed-in user sends. */
export function stubThread(messages: Message[], overrides: Partial<MessagePage> = {}): void {
  fakeApi.stub(LIST_ROUTE, ({ query }): MessagePage => {
    const limit = Number(query.limit ?? 20);
    const items = query.after
      ? messages.slice(Number(query.after)).slice(0, limit)
      : messages.slice(0, query.cursor ? Number(query.cursor) - 1 : undefined).slice(-limit);
    return {
      items: items.reverse(),
      nextCursor: null,
      firstSequence: 1,
      lastSequence: messages.length,
      readMarks: [],
      readOnlyAt: null,
      ...overrides,
    };
  });
  fakeApi.stub(SEND_ROUTE, ({ body }) => {
    messages.push(buildMessage(messages.length + 1, { senderId: 'user-1', ...body }));
    return messages.at(-1);
  });
  fakeApi.stub(READ_ROUTE, null);
}
