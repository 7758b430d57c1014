export * from './useBottomClearance';
export * from './useHeaderClearance';
export * from './usePendingAction';
export * from './useRefreshControl';
