import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';

import type { BaseMapProps, MapMarker, MapMarkerKind } from '../../types/map';

const ANIMATION_DURATION_MS = 1000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// Android draws a marker with child views partially, so each marker is an image.
const MARKER_IMAGES: Record<
  MapMarkerKind,
  Record<BaseMapProps['colorScheme'], ImageRequireSource>
> = {
  agent: { light: require('./markers/agent-light.png'), dark: require('./markers/agent-dark.png') },
  destination: {
    light: require('./markers/destination-light.png'),
    dark: require('./markers/destination-dark.png'),
  },
  store: { light: require('./markers/store-light.png'), dark: require('./markers/store-dark.png') },
};

interface ImageMarkerProps extends Pick<BaseMapProps, 'colorScheme'> {
  marker: MapMarker;
  isGliding: boolean;
}

export function ImageMarker({ marker, colorScheme, isGliding }: ImageMarkerProps): ReactElement {
  const markerRef = useRef<NativeMarker>(null);
  const { lat: latitude, lng: longitude } = marker.coordinates;
  // A change of the `coordinate` prop would move the marker before the animation starts.
  const [initialCoordinate] = useState({ latitude, longitude });
  const target = useRef(initialCoordinate);

  useEffect(() => {
    if (
      isGliding &&
      (latitude !== target.current.latitude || longitude !== target.current.longitude)
    ) {
      target.current = { latitude, longitude };
      markerRef.current?.animateMarkerToCoordinate(target.current, ANIMATION_DURATION_MS);
    }
  }, [isGliding, latitude, longitude]);

  return (
    <Marker
      ref={markerRef}
      coordinate={isGliding ? initialCoordinate : { latitude, longitude }}
      image={MARKER_IMAGES[marker.kind][colorScheme]}
      anchor={CENTER_ANCHOR}
      title={marker.label}
      zIndex={marker.kind === 'agent' ? 1 : 0}
      tracksViewChanges={false}
    />
  );
}
