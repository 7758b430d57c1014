import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './location';

/** An `agent` marker animates to its new coordinates; the other kinds move at once. */
export type MapMarkerKind = 'destination' | 'store' | 'agent';

export interface MapMarker {
  id: string;
  kind: MapMarkerKind;
  coordinates: Coordinates;
  /** Read by screen readers. */
  label: string;
}

/** Parts of the map that are covered by other views, in dp. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface BaseMapProps {
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export interface MarkerMapProps extends BaseMapProps {
  /** At least one marker. The camera frames all of them until the user moves the map. */
  markers: MapMarker[];
  insets?: MapInsets;
  /** Enables panning and zooming. Defaults to false, which suits a map inside a scroll view. */
  isInteractive?: boolean;
}

export interface PinPickerMapProps extends BaseMapProps {
  /** Coordinates under the pin, which is drawn at the view's centre. A new value moves the map. */
  value: Coordinates;
  /** Called when the user has finished moving the map, never for a change of `value`. */
  onChange: (coordinates: Coordinates) => void;
}

export interface MapService {
  /** False in a build without a Google Maps key, where neither component may be mounted. */
  isAvailable: boolean;
  MarkerMap: ComponentType<MarkerMapProps>;
  PinPickerMap: ComponentType<PinPickerMapProps>;
}
