import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, SelectableCard, SkeletonList, Stack } from '@/design-system';
import { useDeliveryAddress } from '@/hooks/useDeliveryAddress';
import { useAppNavigation } from '@/navigation';
import { useAppDispatch } from '@/shared/redux';
import { deliveryAddressSelected } from '@/shared/redux/deliveryAddressSlice';

import { getAddressIcon, getAddressTitle } from './addressDisplay';

/** Selects the delivery address among the saved ones, or opens the form for a new one. */
export function AddressOptions({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation('addresses');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { address: selectedAddress, addresses, isLoading } = useDeliveryAddress();

  return (
    <>
      {isLoading && <SkeletonList rowCount={2} />}
      {addresses.length > 0 && (
        <Stack role="radiogroup" aria-label={t('deliverTo')}>
          {addresses.map(address => (
            <SelectableCard
              key={address.id}
              title={getAddressTitle(address)}
              description={address.address}
              leading={<IconTile icon={getAddressIcon(address.label)} size={44} />}
              selected={address.id === selectedAddress?.id}
              onPress={() => {
                dispatch(deliveryAddressSelected(address.id));
                onDone();
              }}
            />
          ))}
        </Stack>
      )}
      <Button
        label={t('add')}
        icon={Plus}
        variant="secondary"
        size="medium"
        onPress={() => {
          onDone();
          navigation.navigate('AddressPicker');
        }}
      />
    </>
  );
}
