import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/design-system';
import { useDeviceServices } from '@/services';
import type { Address } from '@/shared/api';

/** Shows the pin of `address`, so that the customer can check it before paying. */
export function AddressMap({ address }: { address: Address }): ReactNode {
  const { t } = useTranslation('addresses');
  const { map } = useDeviceServices();
  const theme = useTheme();
  const { id, label, lat, lng } = address;

  return map.isAvailable ? (
    <View style={styles.frame}>
      <map.MarkerMap
        accessibilityLabel={t('map')}
        colorScheme={theme.name}
        markers={[{ id, label, kind: 'destination', coordinates: { lat, lng } }]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  frame: { height: 132, borderRadius: radii.card, overflow: 'hidden' },
});
