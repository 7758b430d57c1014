import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FieldMessage,
  IconTile,
  Row,
  SelectableCard,
  Sheet,
  SkeletonList,
  Stack,
  Text,
  useIsCompactLayout,
  type IconComponent,
  type SheetProps,
} from '@/design-system';
import { useDeliveryAddress } from '@/hooks/useDeliveryAddress';
import { useAppNavigation } from '@/navigation';
import type { Address } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/redux';
import { deliveryAddressSelected } from '@/shared/redux/deliveryAddressSlice';

/** "Home, Kabwata" */
export function getAddressTitle({ label, neighbourhood }: Address): string {
  return neighbourhood ? i18n.t('addresses:labelWithArea', { label, neighbourhood }) : label;
}

export function getAddressIcon(label: string): IconComponent {
  if (label === i18n.t('addresses:labels.home')) {
    return House;
  }
  return label === i18n.t('addresses:labels.work') ? Briefcase : MapPin;
}

/** Selects the delivery address among the saved ones, or opens the form for a new one. */
export function AddressOptions({ onDone }: { onDone?: () => void }): ReactNode {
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
                onDone?.();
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
          onDone?.();
          navigation.navigate('AddressPicker');
        }}
      />
    </>
  );
}

function AddressSheet(props: Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  const { t } = useTranslation('addresses');

  return (
    <Sheet {...props} title={t('deliverTo')}>
      <AddressOptions onDone={props.onClose} />
    </Sheet>
  );
}

/** The selected delivery address. Pressing it changes the address, or adds the first one. */
export function DeliveryAddressCard({ error }: { error?: string }): ReactNode {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const { address, isLoading } = useDeliveryAddress();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCompact = useIsCompactLayout();

  if (isLoading) {
    return <SkeletonList rowCount={1} />;
  }
  return (
    <Stack gap="sm">
      <Card
        highlighted={address === null}
        onPress={() => (address ? setIsSheetVisible(true) : navigation.navigate('AddressPicker'))}
      >
        <Row>
          {!isCompact && (
            <IconTile icon={address ? getAddressIcon(address.label) : Plus} size={44} />
          )}
          <Stack gap="xxs" flex>
            <Text variant="title">{address ? getAddressTitle(address) : t('add')}</Text>
            <Text variant="caption" color="textSecondary">
              {address?.address ?? t('addHint')}
            </Text>
          </Stack>
          {address && (
            <Text variant="labelSmall" color="accent">
              {t('change')}
            </Text>
          )}
        </Row>
      </Card>
      <FieldMessage error={error} />
      <AddressSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Stack>
  );
}
