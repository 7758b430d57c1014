import type { ApiError, CapRaise, Message, Order, OrderItem } from '@/shared/api';
import type { QueuedMessage } from '@/shared/api/chat/actions';
import { getOlderCursor, isReadByRecipient, type Thread } from '@/shared/api/chat/thread';
import type { OutboxEntry } from '@/shared/outbox';
import { getDayIndex } from '@/shared/utils';

export type MessageStatus = 'waiting' | 'sending' | 'refused' | 'sent' | 'read';

/** Compared shallowly, so that a bubble renders again only when its own content changes. */
export interface BubbleContent {
  time: string;
  text: string | null;
  imageUrl: string | null;
  /** Absent for a received message. */
  status?: MessageStatus;
  /** Present when the bubble shows the sender's name. */
  sender?: Pick<Message, 'senderName' | 'senderRole'>;
  /** The outbox entry of a message that the server has not accepted. */
  entryId?: string;
  error?: ApiError | null;
}

export type ChatRow = { key: string; time: string } & (
  | { type: 'day' }
  | { type: 'text' | 'photo'; content: BubbleContent }
  | { type: 'substitute'; order: Order; item: OrderItem }
  | { type: 'capRaise'; order: Order; capRaise: CapRaise }
);

export interface RowSources {
  thread: Thread | undefined;
  entries: OutboxEntry<QueuedMessage>[];
  order: Order | undefined;
  userId: string | undefined;
  /** The only other party, whom the header names. */
  soleRecipientId: string | undefined;
  isOnline: boolean;
}

function createBubbleRow(key: string, content: BubbleContent): ChatRow {
  return { key, time: content.time, type: content.imageUrl ? 'photo' : 'text', content };
}

/** Returns each received message whose sender differs from the last one, or from the header's. */
function findSenderChanges(
  messages: Message[],
  { userId, soleRecipientId }: RowSources,
): Set<Message> {
  const received = messages.filter(({ senderId }) => senderId !== userId);
  return new Set(
    received.filter(
      ({ senderId }, index) => senderId !== (received[index - 1]?.senderId ?? soleRecipientId),
    ),
  );
}

function buildMessageRows(thread: Thread, sources: RowSources): ChatRow[] {
  // A received message waits for those before it, so that none appears out of order.
  const messages = thread.messages.filter(
    ({ sequence, senderId }) => sequence <= thread.syncedSequence || senderId === sources.userId,
  );
  const senderChanges = findSenderChanges(messages, sources);
  return messages.map(message => {
    const { id, clientId, senderId, sentAt: time, text, imageUrl } = message;
    if (senderId === sources.userId) {
      const status = isReadByRecipient(thread, message) ? 'read' : 'sent';
      return createBubbleRow(clientId ?? id, { time, text, imageUrl, status });
    }
    const sender = senderChanges.has(message) ? message : undefined;
    return createBubbleRow(id, { time, text, imageUrl, sender });
  });
}

function buildQueuedRows({ entries, isOnline }: RowSources): ChatRow[] {
  const pendingStatus = isOnline ? 'sending' : 'waiting';
  return entries.map(({ id, createdAt, payload, photos, status, error }) =>
    createBubbleRow(id, {
      time: createdAt,
      text: payload.text ?? null,
      imageUrl: photos[0]?.image.uri ?? null,
      status: status === 'refused' ? status : pendingStatus,
      entryId: id,
      error,
    }),
  );
}

function buildCardRows(order: Order): ChatRow[] {
  const substitutes = order.items.flatMap((item): ChatRow[] => {
    const time = item.substituteProposedAt;
    return time === null ? [] : [{ type: 'substitute', key: item.id, time, order, item }];
  });
  const capRaises = order.capRaises.map((capRaise): ChatRow => {
    return { type: 'capRaise', key: capRaise.id, time: capRaise.createdAt, order, capRaise };
  });
  return [...substitutes, ...capRaises];
}

/** Inserts each card by its time, and leaves the messages in the order of their sequence. */
function insertCards(messageRows: ChatRow[], cards: ChatRow[], hasOlder: boolean): ChatRow[] {
  const rows = [...messageRows];
  for (const card of cards) {
    const index = rows.findIndex(({ time }) => Date.parse(time) > Date.parse(card.time));
    if (index !== 0 || !hasOlder) {
      rows.splice(index === -1 ? rows.length : index, 0, card);
    }
  }
  return rows;
}

function insertDaySeparators(rows: ChatRow[], hasOlder: boolean): ChatRow[] {
  // The first day's separator would move when an older page loads, and take the scroll with it.
  let lastDayIndex = hasOlder && rows[0] ? getDayIndex(rows[0].time) : 0;
  return rows.flatMap((row): ChatRow[] => {
    const dayIndex = getDayIndex(row.time);
    if (dayIndex <= lastDayIndex) {
      return [row];
    }
    lastDayIndex = dayIndex;
    return [{ type: 'day', key: `day:${dayIndex}`, time: row.time }, row];
  });
}

/** Returns the rows of the chat, oldest first, ending with the messages still in the outbox. */
export function buildRows(sources: RowSources): ChatRow[] {
  const { thread, order } = sources;
  const messageRows = thread ? buildMessageRows(thread, sources) : [];
  const hasOlder = thread !== undefined && getOlderCursor(thread) !== null;
  // The socket can deliver a message before the response that removes its outbox entry.
  const storedKeys = new Set(messageRows.map(({ key }) => key));
  const rows = [
    ...insertCards(messageRows, order ? buildCardRows(order) : [], hasOlder),
    ...buildQueuedRows(sources).filter(({ key }) => !storedKeys.has(key)),
  ];
  return insertDaySeparators(rows, hasOlder);
}
