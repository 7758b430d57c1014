import Bike from 'lucide-react-native/icons/bike';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Coordinates, MarkerMapProps } from '@/services';
import { MAP_COLORS } from '@/services/device/map/mapColors';

import { fitCamera, projectCoordinates, type Point } from './projection';
import { StreetMap } from './StreetMap';

const EDGE_PADDING = 44;
const AGENT_HALO = '0 0 0 10px #60A5FA4D';
const MARKER_STYLES = {
  agent: { Icon: Bike, colorName: 'accent', size: 44 },
  destination: { Icon: House, colorName: 'destination', size: 32 },
  store: { Icon: Store, colorName: 'store', size: 32 },
} as const;

export function FakeStreetMarkerMap({
  markers,
  insets = { top: 0, bottom: 0 },
  isInteractive,
  style,
  ...mapProps
}: MarkerMapProps): ReactElement {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [draggedCenter, setDraggedCenter] = useState<Coordinates>();
  const colors = MAP_COLORS[mapProps.colorScheme];
  const viewport = { x: 0, y: insets.top, width, height: height - insets.top - insets.bottom };
  const { center, metersPerPixel } = fitCamera(
    markers.map(marker => marker.coordinates),
    viewport.width - 2 * EDGE_PADDING,
    viewport.height - 2 * EDGE_PADDING,
  );

  const renderMarkers = (topLeft: Point, isDragging: boolean): ReactElement[] =>
    markers.map(({ id, kind, label, coordinates }) => {
      const { Icon, colorName, size } = MARKER_STYLES[kind];
      const { x, y } = projectCoordinates(coordinates, metersPerPixel);
      const markerStyle = {
        left: x - topLeft.x,
        top: y - topLeft.y,
        width: size,
        height: size,
        background: colors[colorName],
        boxShadow: kind === 'agent' ? AGENT_HALO : `0 0 0 3px ${colors.onMarker}`,
      };
      return (
        <div
          key={id}
          role="img"
          aria-label={label}
          data-testid={`map-marker-${kind}`}
          className={kind === 'agent' && !isDragging ? 'map-marker gliding' : 'map-marker'}
          style={markerStyle}
        >
          <Icon size={size * 0.54} color={colors.onMarker} />
        </div>
      );
    });

  return (
    <View testID="marker-map" style={style} onLayout={event => setLayout(event.nativeEvent.layout)}>
      {width > 0 && (
        <StreetMap
          {...mapProps}
          center={draggedCenter ?? center}
          metersPerPixel={metersPerPixel}
          viewport={viewport}
          onDragEnd={isInteractive ? setDraggedCenter : undefined}
          renderMarkers={renderMarkers}
        />
      )}
    </View>
  );
}
