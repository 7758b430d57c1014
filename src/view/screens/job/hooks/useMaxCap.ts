import { useGetConfigQuery } from '@/shared/api';

/** Returns the highest cap of any request in ngwee, or undefined until the limits have loaded. */
export function useMaxCap(): number | undefined {
  return useGetConfigQuery(undefined, { refetchOnMountOrArgChange: false }).data?.budgetCapMaxNgwee;
}
