import { useAppSelector } from '@/shared/redux';
import { selectIsOnline } from '@/shared/redux/connectionSlice';

/** Returns false while the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
