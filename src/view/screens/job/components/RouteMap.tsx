import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, createThemedStyles, radii, spacing, useTheme } from '@/design-system';
import { useAgentPosition } from '@/hooks/useAgentPosition';
import { useOrderRoom } from '@/hooks/useOrderRoom';
import { useDeviceServices, type MapMarker } from '@/services';
import { formatDistance, getDistanceMeters } from '@/shared/utils';

import type { JobProps } from '../buildJob';

interface RouteMapProps extends JobProps {
  target: MapMarker;
}

/** The point to reach. For the delivery agent, also their position and the distance left. */
export function RouteMap({ job, target }: RouteMapProps): ReactNode {
  const { t } = useTranslation('job');
  const styles = useStyles();
  const colorScheme = useTheme().name;
  const { map } = useDeviceServices();
  useOrderRoom(job.id);
  const agentPosition = useAgentPosition(job);
  const position = job.parties.includes('delivery_agent') ? agentPosition : null;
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
    height: 200,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  distance: { position: 'absolute', top: spacing.md, left: spacing.md },
}));
