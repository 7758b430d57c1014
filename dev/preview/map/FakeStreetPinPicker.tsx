import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import type { PinPickerMapProps } from '@/services';
import { CenterPin } from '@/services/device/map/CenterPin';

import { ORIGIN, STREET_METERS_PER_PIXEL } from './projection';
import { StreetMap } from './StreetMap';

export function FakeStreetPinPicker({
  value,
  onChange,
  style,
  ...mapProps
}: PinPickerMapProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      testID="pin-picker-map"
      style={style}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {layout && (
        <StreetMap
          {...mapProps}
          center={value}
          metersPerPixel={STREET_METERS_PER_PIXEL}
          viewport={{ ...layout, ...ORIGIN }}
          onDragEnd={onChange}
        />
      )}
      <CenterPin colorScheme={mapProps.colorScheme} />
    </View>
  );
}
