import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type MapViewProps } from 'react-native-maps';

import type { BaseMapProps } from '../../types/map';
import { MAP_STYLES } from './mapStyles';

interface GoogleMapProps extends MapViewProps, Pick<BaseMapProps, 'colorScheme'> {
  ref: Ref<MapView>;
}

/** A flat, north-up map in the app's colours that fills its parent. */
export function GoogleMap({ colorScheme, ...mapProps }: GoogleMapProps): ReactElement {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[colorScheme]}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      {...mapProps}
    />
  );
}
