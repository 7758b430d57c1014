import { useGetDisputeStateQuery, type DisputeState } from '@/shared/api';
import { getDisputeQueueKey, openDisputeAction } from '@/shared/api/disputes';
import type { OutboxEntry } from '@/shared/outbox';
import type { QueryResult } from '@/view/elements';

import { useOutboxEntries } from './useOutbox';

interface Disputes {
  query: QueryResult<DisputeState>;
  /** The user's report, until the server has accepted it. */
  queuedReport: OutboxEntry<Parameters<typeof openDisputeAction.enqueue>[0]> | undefined;
}

export function useDisputes(orderId: string): Disputes {
  const query = useGetDisputeStateQuery({ orderId });
  const [queuedReport] = useOutboxEntries(openDisputeAction, getDisputeQueueKey(orderId));
  return { query, queuedReport };
}
