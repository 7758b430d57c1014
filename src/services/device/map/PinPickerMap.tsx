import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type MapView from 'react-native-maps';
import type { Details, Region } from 'react-native-maps';

import type { PinPickerMapProps } from '../../types/map';
import { CenterPin } from './CenterPin';
import { GoogleMap } from './GoogleMap';
import { getBoundingRegion } from './regions';

export function PinPickerMap({
  value,
  onChange,
  style,
  ...mapProps
}: PinPickerMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const cameraCenter = useRef(value);
  const [initialRegion] = useState(() => getBoundingRegion([value]));
  const [isReady, setIsReady] = useState(false);
  const { lat, lng } = value;

  useEffect(() => {
    if (isReady && (lat !== cameraCenter.current.lat || lng !== cameraCenter.current.lng)) {
      cameraCenter.current = { lat, lng };
      mapRef.current?.animateCamera({ center: { latitude: lat, longitude: lng } });
    }
  }, [isReady, lat, lng]);

  function handleRegionChange({ latitude, longitude }: Region, { isGesture }: Details): void {
    if (isGesture) {
      cameraCenter.current = { lat: latitude, lng: longitude };
      onChange(cameraCenter.current);
    }
  }

  return (
    <View style={style}>
      <GoogleMap
        {...mapProps}
        ref={mapRef}
        initialRegion={initialRegion}
        scrollDuringRotateOrZoomEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleRegionChange}
      />
      <CenterPin colorScheme={mapProps.colorScheme} />
    </View>
  );
}
