import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MarkerMapProps } from '../../types/map';
import { GoogleMap } from './GoogleMap';
import { ImageMarker } from './ImageMarker';
import { getBoundingRegion } from './regions';

export function MarkerMap({
  markers,
  insets,
  isInteractive = false,
  style,
  ...mapProps
}: MarkerMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const hasUserMoved = useRef(false);
  const isMotionReduced = useReducedMotion();
  const region = getBoundingRegion(markers.map(marker => marker.coordinates));
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const [initialRegion] = useState(region);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Android throws if padding or bounds are set before the map exists and has a size.
  const isReady = isMapReady && hasSize;

  useEffect(() => {
    if (isReady && !hasUserMoved.current) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta, insets?.top, insets?.bottom]);

  return (
    <View
      style={style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={event => setHasSize(event.nativeEvent.layout.height > 0)}
    >
      <GoogleMap
        {...mapProps}
        ref={mapRef}
        initialRegion={initialRegion}
        mapPadding={isReady && insets ? { ...insets, left: 0, right: 0 } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={(_region, { isGesture }) => {
          hasUserMoved.current ||= Boolean(isGesture);
        }}
      >
        {markers.map(marker => (
          <ImageMarker
            key={marker.id}
            marker={marker}
            colorScheme={mapProps.colorScheme}
            isGliding={marker.kind === 'agent' && !isMotionReduced}
          />
        ))}
      </GoogleMap>
    </View>
  );
}
