import { api } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction, discardOutboxEntry, selectOutboxEntries } from '@/shared/outbox';
import type { AppThunk } from '@/shared/redux/types';

import { draftChanged, selectDraftText } from './chatSlice';
import { addReadMark } from './thread';
import { receiveMessage, updateThread } from './threadQuery';

export interface QueuedMessage {
  orderId: string;
  /** Absent for a photo. */
  text?: string;
}

interface QueuedReadMark {
  orderId: string;
  sequence: number;
}

export const sendMessageAction = defineOutboxAction({
  type: 'chat/sendMessage',
  endpoint: api.endpoints.sendMessage,
  getQueueKey: ({ orderId }: QueuedMessage) => orderId,
  buildArgument: ({ orderId, text }, { entryId, media }) => ({
    orderId,
    body: { clientId: entryId, text, photoId: media[0]?.id },
  }),
  describe: ({ text }) =>
    text ? i18n.t('chat:outbox.message', { text }) : i18n.t('chat:outbox.photo'),
  updateCache: (message, _payload, { dispatch }) => dispatch(receiveMessage(message)),
});

export const markMessagesReadAction = defineOutboxAction({
  type: 'chat/markRead',
  endpoint: api.endpoints.markMessagesRead,
  // A queue of its own, so that it never delays a message.
  getQueueKey: ({ orderId }: QueuedReadMark) => `${orderId}:read`,
  buildArgument: ({ orderId, sequence }) => ({ orderId, body: { sequence } }),
  describe: () => i18n.t('chat:outbox.readMark'),
  updateCache: (_result, { orderId, sequence }, { dispatch, getState }) => {
    const mark = { orderId, userId: getState().session.user?.id ?? '', readSequence: sequence };
    dispatch(
      updateThread(orderId, thread =>
        addReadMark(thread, { ...mark, firstSequence: thread.firstSequence }),
      ),
    );
    dispatch(
      api.util.updateQueryData('listUnreadThreads', undefined, ({ items }) => ({
        items: items.filter(thread => !isCoveredByMark(thread, { orderId, sequence })),
      })),
    );
  },
});

export function isCoveredByMark(
  thread: { orderId: string; lastSequence: number },
  mark: QueuedReadMark,
): boolean {
  return thread.orderId === mark.orderId && thread.lastSequence <= mark.sequence;
}

/** Queues `mark` in place of the order's older marks. */
export function enqueueReadMark(mark: QueuedReadMark): AppThunk {
  return (dispatch, getState) => {
    const entries = selectOutboxEntries(getState())
      .filter(markMessagesReadAction.isOwnEntry)
      .filter(({ payload }) => payload.orderId === mark.orderId);
    if (entries.every(({ payload }) => payload.sequence < mark.sequence)) {
      entries.forEach(({ id }) => dispatch(discardOutboxEntry(id)));
      dispatch(markMessagesReadAction.enqueue(mark));
    }
  };
}

/** Moves the draft into the outbox. A second tap finds no draft, and so sends nothing. */
export function sendDraft(orderId: string): AppThunk {
  return (dispatch, getState) => {
    const text = selectDraftText(getState(), orderId).trim();
    if (text !== '') {
      dispatch(sendMessageAction.enqueue({ orderId, text }));
      dispatch(draftChanged({ orderId, text: '' }));
    }
  };
}

/** Queues `text` unless it is the order's newest unsent message, as it is on a double tap. */
export function sendQuickReply(orderId: string, text: string): AppThunk {
  return (dispatch, getState) => {
    const newestEntry = selectOutboxEntries(getState())
      .filter(sendMessageAction.isOwnEntry)
      .filter(({ payload, status }) => payload.orderId === orderId && status !== 'refused')
      .at(-1);
    if (newestEntry?.payload.text !== text) {
      dispatch(sendMessageAction.enqueue({ orderId, text }));
    }
  };
}
