// The parts of a job that the shopper's, the courier's and the vendor's screens share.
export * from './AddressRow';
export * from './buildJob';
export * from './ContactCard';
export * from './JobOptions';
export * from './QueuedEntryBanner';
export * from './Settlement';
export * from './totals';
export * from './useExternalApps';
