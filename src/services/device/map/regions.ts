import type { Region } from 'react-native-maps';

import type { Coordinates } from '../../types/location';

/** About 550 metres, at which street names are readable. */
const MIN_SPAN_DEGREES = 0.005;

/** Leaves a margin for the marker images around the outermost locations. */
const SPAN_FACTOR = 1.7;

function measureAxis(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: Math.max(MIN_SPAN_DEGREES, (max - min) * SPAN_FACTOR) };
}

export function getBoundingRegion(locations: Coordinates[]): Region {
  const latitudes = measureAxis(locations.map(({ lat }) => lat));
  const longitudes = measureAxis(locations.map(({ lng }) => lng));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
