export { defineOutboxAction, describeOutboxEntry, type OutboxAction } from './defineOutboxAction';
export { selectOutboxEntries, type OutboxEntry } from './outboxSlice';
export { discardOutboxEntry, retryOutboxEntry } from './outboxThunks';
