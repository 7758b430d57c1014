import { useListAddressesQuery, type Address } from '@/shared/api';
import { selectAddresses } from '@/shared/api/addresses';
import { useAppSelector } from '@/shared/redux';

interface DeliveryAddress {
  /** The selected address, or else the first saved one. Null when there is none. */
  address: Address | null;
  addresses: Address[];
  isLoading: boolean;
}

export function useDeliveryAddress(): DeliveryAddress {
  const { isLoading } = useListAddressesQuery();
  const addresses = useAppSelector(selectAddresses);
  const selectedId = useAppSelector(state => state.deliveryAddress.addressId);
  const address = addresses.find(({ id }) => id === selectedId) ?? addresses[0] ?? null;

  return { address, addresses, isLoading: isLoading && address === null };
}
