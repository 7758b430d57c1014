import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FieldMessage,
  IconTile,
  Row,
  Sheet,
  SkeletonList,
  Stack,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import { useDeliveryAddress } from '@/hooks/useDeliveryAddress';
import { useAppNavigation } from '@/navigation';

import { getAddressIcon, getAddressTitle } from './addressDisplay';
import { AddressOptions } from './AddressOptions';

/** The selected delivery address. Pressing it changes the address, or adds the first one. */
export function DeliveryAddressCard({ error }: { error?: string }): ReactNode {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const { address, isLoading } = useDeliveryAddress();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCompact = useIsCompactLayout();
  const closeSheet = (): void => setIsSheetVisible(false);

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
      <Sheet visible={isSheetVisible} onClose={closeSheet} title={t('deliverTo')}>
        <AddressOptions onDone={closeSheet} />
      </Sheet>
    </Stack>
  );
}
