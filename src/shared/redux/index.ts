export { useAppDispatch, useAppSelector } from './hooks';
export { startAppListening } from './listenerMiddleware';
export type { AppThunk, RootState } from './types';
