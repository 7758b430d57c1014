import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, radii, spacing, useHeaderClearance, useTheme } from '@/design-system';
import { useAgentPosition } from '@/hooks/useAgentPosition';
import { useDeviceServices, type Coordinates, type MapMarker } from '@/services';
import type { Order } from '@/shared/api';
import { isInTransit } from '@/shared/api/orders';

import { getAgent } from './statusWording';

const COMPACT_HEIGHT = 132;
const IN_TRANSIT_HEIGHT = 196;
const EXPANDED_WINDOW_FRACTION = 0.62;

function buildMarkers(
  kind: MapMarker['kind'],
  coordinates: Coordinates | null,
  label = '',
): MapMarker[] {
  return coordinates ? [{ id: kind, kind, coordinates, label }] : [];
}

/** The map behind the header. The content that follows it covers its bottom edge. */
export function TrackingMap({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const theme = useTheme();
  const { map } = useDeviceServices();
  const position = useAgentPosition(order);
  const [isExpanded, setIsExpanded] = useState(false);
  const insets = { top: useHeaderClearance(), bottom: radii.sheet };
  const expandedHeight = useWindowDimensions().height * EXPANDED_WINDOW_FRACTION;
  const collapsedHeight = isInTransit(order) ? IN_TRANSIT_HEIGHT : COMPACT_HEIGHT;
  const height = insets.top + (isExpanded ? expandedHeight : collapsedHeight) + insets.bottom;
  const hasLeftStore = isInTransit(order) && position !== null;

  return (
    <View style={{ height, marginBottom: -insets.bottom }}>
      <map.MarkerMap
        // A new map frames the markers again, even after the user has panned.
        key={String(isExpanded)}
        markers={[
          ...buildMarkers('destination', order.destination, t('tracking.map.destination')),
          ...buildMarkers('store', hasLeftStore ? null : order.store, order.store?.name),
          ...buildMarkers('agent', position, getAgent(order)?.name),
        ]}
        insets={insets}
        isInteractive={isExpanded}
        colorScheme={theme.name}
        accessibilityLabel={t('tracking.map.label')}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.resizeButton}>
        <IconButton
          icon={isExpanded ? Minimize : Maximize}
          label={t(isExpanded ? 'tracking.map.collapse' : 'tracking.map.expand')}
          variant="floating"
          size={36}
          round
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  resizeButton: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + spacing.md },
});
