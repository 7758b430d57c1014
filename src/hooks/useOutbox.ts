import { shallowEqual } from 'react-redux';

import { selectOutboxEntries, type OutboxAction, type OutboxEntry } from '@/shared/outbox';
import { useAppSelector } from '@/shared/redux';

/** Returns the number of actions that the server has not accepted, including refused ones. */
export function useOutboxCount(): number {
  return useAppSelector(state => selectOutboxEntries(state).length);
}

/** Returns the queued entries of `action`, oldest first, to display on top of server data. */
export function useOutboxEntries<Payload>(
  action: OutboxAction<Payload>,
  queueKey?: string,
): OutboxEntry<Payload>[] {
  return useAppSelector(
    state =>
      selectOutboxEntries(state)
        .filter(action.isOwnEntry)
        .filter(entry => queueKey === undefined || entry.queueKey === queueKey),
    shallowEqual,
  );
}

/** Returns the queued entries of every action on one resource, oldest first. */
export function useQueueEntries(queueKey: string): OutboxEntry[] {
  return useAppSelector(
    state => selectOutboxEntries(state).filter(entry => entry.queueKey === queueKey),
    shallowEqual,
  );
}
