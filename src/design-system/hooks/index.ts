export * from './useBottomClearance';
export * from './usePendingAction';
export * from './useRefreshControl';
