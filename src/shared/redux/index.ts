export { useAppDispatch, useAppSelector } from './hooks';
export { startAppListening } from './listenerMiddleware';
export type { AppDispatch, AppThunk, RootState, StoreApi } from './types';
