export * from './useBottomClearance';
export * from './useHeaderClearance';
export * from './useIsCompactLayout';
export * from './usePendingAction';
export * from './useRefreshControl';
