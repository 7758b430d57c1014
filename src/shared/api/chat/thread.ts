import type { Message, MessagePage, ReadMark } from '@/shared/api';

/** How much of a thread stays in memory and on disk while its screen is closed. */
export const RETAINED_MESSAGE_COUNT = 50;

/** The part of an order's chat that this device holds. */
export interface Thread extends Omit<MessagePage, 'items' | 'nextCursor'> {
  /** Ordered by sequence. There is no gap up to `syncedSequence`. */
  messages: Message[];
  /** Less than `lastSequence` while messages remain to be fetched. */
  syncedSequence: number;
}

export function createThread({ items, nextCursor: _nextCursor, ...page }: MessagePage): Thread {
  const syncedSequence = items[0]?.sequence ?? page.lastSequence;
  return { ...page, messages: [...items].reverse(), syncedSequence };
}

/** Accepts `newMessages` in any order. A message that is already held keeps its identity. */
export function addMessages(thread: Thread, newMessages: Message[]): Thread {
  const messagesBySequence = new Map(
    [...newMessages, ...thread.messages].map(message => [message.sequence, message]),
  );
  const messages = [...messagesBySequence.values()]
    .filter(({ sequence }) => sequence >= thread.firstSequence)
    .sort((a, b) => a.sequence - b.sequence);
  let { syncedSequence } = thread;
  while (messagesBySequence.has(syncedSequence + 1)) {
    syncedSequence += 1;
  }
  const lastSequence = Math.max(thread.lastSequence, messages.at(-1)?.sequence ?? 0);
  return { ...thread, messages, syncedSequence, lastSequence };
}

export function getReadSequence(thread: Thread, userId: string | undefined): number {
  return thread.readMarks.find(mark => mark.userId === userId)?.readSequence ?? 0;
}

export function addReadMark(thread: Thread, mark: ReadMark): Thread {
  const otherMarks = thread.readMarks.filter(({ userId }) => userId !== mark.userId);
  return mark.readSequence > getReadSequence(thread, mark.userId)
    ? { ...thread, readMarks: [...otherMarks, mark] }
    : thread;
}

/** `fetched` must be the page that follows a sequence up to which `cached` is synchronised. */
export function mergeThreads(cached: Thread, fetched: Thread): Thread {
  const merged: Thread = {
    ...fetched.readMarks.reduce(addReadMark, cached),
    firstSequence: fetched.firstSequence,
    readOnlyAt: fetched.readOnlyAt,
    lastSequence: Math.max(cached.lastSequence, fetched.lastSequence),
    syncedSequence: Math.max(cached.syncedSequence, fetched.syncedSequence),
  };
  return addMessages(merged, fetched.messages);
}

export function trimThread(thread: Thread): Thread {
  const cutoff = thread.syncedSequence - RETAINED_MESSAGE_COUNT;
  return { ...thread, messages: thread.messages.filter(({ sequence }) => sequence > cutoff) };
}

/** Returns the cursor of the page before the oldest held message, or null at the thread's start. */
export function getOlderCursor({ messages: [oldest], firstSequence }: Thread): number | null {
  return oldest && oldest.sequence > firstSequence ? oldest.sequence : null;
}

export function isReadByRecipient({ readMarks }: Thread, { senderId, sequence }: Message): boolean {
  return readMarks.some(
    mark =>
      mark.userId !== senderId && mark.firstSequence <= sequence && sequence <= mark.readSequence,
  );
}
