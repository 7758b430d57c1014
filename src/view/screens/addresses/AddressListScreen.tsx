import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Divider,
  EmptyState,
  IconButton,
  IconTile,
  Note,
  requestConfirmation,
  Row,
  Screen,
  SkeletonList,
  Stack,
  Text,
  TextButton,
} from '@/design-system';
import { useDeliveryAddress } from '@/hooks/useDeliveryAddress';
import { useAppNavigation } from '@/navigation';
import { useListAddressesQuery, type Address } from '@/shared/api';
import { deleteAddressAction } from '@/shared/api/addresses';
import { useAppDispatch } from '@/shared/redux';
import { deliveryAddressSelected } from '@/shared/redux/deliveryAddressSlice';
import { getAddressIcon, getAddressTitle, QueryView, StackHeader } from '@/view/elements';

export function AddressListScreen(): ReactNode {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const query = useListAddressesQuery();
  const { address: selectedAddress, addresses } = useDeliveryAddress();
  const hasAddresses = addresses.length > 0;
  const addAction = {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate('AddressPicker'),
  };

  return (
    <Screen
      header={<StackHeader title={t('list.title')} subtitle={t('list.subtitle')} />}
      footer={hasAddresses && <Button {...addAction} />}
      onRefresh={query.refetch}
    >
      <QueryView
        query={{ ...query, currentData: query.data || hasAddresses ? addresses : undefined }}
        skeleton={<SkeletonList rowCount={3} />}
        isEmpty={() => !hasAddresses}
        empty={
          <EmptyState
            illustration="house"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={addAction}
          />
        }
      >
        {items => (
          <>
            {items.map(address => (
              <AddressCard
                key={address.id}
                address={address}
                selected={address === selectedAddress}
              />
            ))}
            <Note icon={Lock} text={t('privacy')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function AddressCard({ address, selected }: { address: Address; selected: boolean }): ReactNode {
  const { t } = useTranslation('addresses');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { id, label } = address;

  async function deleteAddress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('list.deleteTitle', { label }),
      message: t('list.deleteMessage'),
      confirmLabel: t('list.deleteConfirm'),
      destructive: true,
      icon: Trash,
    });
    if (isConfirmed) {
      await dispatch(deleteAddressAction.enqueue({ id, label }));
    }
  }

  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={getAddressIcon(label)} size={44} />
        <Stack gap="xxs" flex>
          <Text variant="title">{getAddressTitle(address)}</Text>
          <Text color="textSecondary">{address.address}</Text>
        </Stack>
      </Row>
      <Divider dashed />
      <Row gap="sm">
        <Row flex>
          {selected ? (
            <Badge label={t('list.selected')} tone="success" />
          ) : (
            <TextButton
              label={t('list.select')}
              onPress={() => dispatch(deliveryAddressSelected(id))}
            />
          )}
        </Row>
        <IconButton
          icon={Pencil}
          label={t('list.edit', { label })}
          size={40}
          onPress={() => navigation.navigate('AddressPicker', { addressId: id })}
        />
        <IconButton
          icon={Trash}
          label={t('list.delete', { label })}
          variant="danger"
          size={40}
          onPress={deleteAddress}
        />
      </Row>
    </Card>
  );
}
