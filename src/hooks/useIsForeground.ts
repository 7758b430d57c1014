import { useAppSelector } from '@/shared/redux';

export function useIsForeground(): boolean {
  return useAppSelector(state => state.connection.isForeground);
}
