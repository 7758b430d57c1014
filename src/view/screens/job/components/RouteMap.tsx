import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, createThemedStyles, radii, spacing, useTheme } from '@/design-system';
import { useDeviceServices, type MapMarker } from '@/services';
import { useAppSelector } from '@/shared/redux';
import { formatDistance, getDistanceMeters } from '@/shared/utils';

/** Keeps the markers below the distance badge. */
const MAP_INSETS = { top: spacing.xxl, bottom: 0 };

/** The point to reach, the user's last shared position and the distance between them. */
export function RouteMap({ target }: { target: MapMarker }): ReactNode {
  const { t } = useTranslation('job');
  const styles = useStyles();
  const colorScheme = useTheme().name;
  const { map } = useDeviceServices();
  const position = useAppSelector(state => state.location.sharedPosition);
  if (!map.isAvailable) {
    return null;
  }
  const markers: MapMarker[] = position
    ? [target, { id: 'agent', kind: 'agent', coordinates: position, label: t('route.you') }]
    : [target];

  return (
    <View style={styles.frame}>
      <map.MarkerMap
        markers={markers}
        insets={MAP_INSETS}
        colorScheme={colorScheme}
        accessibilityLabel={t('route.map')}
        style={StyleSheet.absoluteFill}
      />
      {position && (
        <Badge
          tone="gold"
          label={t('route.distance', {
            distance: formatDistance(getDistanceMeters(position, target.coordinates)),
          })}
          style={styles.distance}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: 216,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  distance: { position: 'absolute', top: spacing.md, left: spacing.md },
}));
