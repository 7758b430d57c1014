import type { MapStyleElement } from 'react-native-maps';

import { MAP_COLORS } from './mapColors';

function createMapStyle(colorScheme: keyof typeof MAP_COLORS): MapStyleElement[] {
  const colors = MAP_COLORS[colorScheme];
  const geometryColors = {
    all: colors.land,
    'landscape.man_made': colors.building,
    'poi.park': colors.park,
    road: colors.road,
    water: colors.water,
  };
  return [
    ...Object.entries(geometryColors).map(([featureType, color]) => ({
      featureType,
      elementType: 'geometry',
      stylers: [{ color }],
    })),
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    // Landmarks stay visible, because Zambian addresses depend on them.
    { elementType: 'labels.icon', stylers: [{ saturation: -70 }] },
  ];
}

export const MAP_STYLES = { light: createMapStyle('light'), dark: createMapStyle('dark') };
