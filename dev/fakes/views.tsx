import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps, MapService, MarkerMapProps, PinPickerMapProps } from '@/services';

function FakeMarkerMap({ markers, accessibilityLabel, style }: MarkerMapProps): ReactElement {
  return (
    <View testID="marker-map" accessibilityLabel={accessibilityLabel} style={style}>
      {markers.map(({ id, kind, label, coordinates }) => (
        <View
          key={id}
          testID={`map-marker-${kind}`}
          accessibilityLabel={label}
          accessibilityValue={{ text: `${coordinates.lat},${coordinates.lng}` }}
        />
      ))}
    </View>
  );
}

/** Move the pin with `fireEvent(screen.getByTestId('pin-picker-map'), 'change', { lat, lng })`. */
function FakePinPickerMap({ value, accessibilityLabel, style }: PinPickerMapProps): ReactElement {
  return (
    <View
      testID="pin-picker-map"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: `${value.lat},${value.lng}` }}
      style={style}
    />
  );
}

export class FakeMap implements MapService {
  isAvailable = true;

  constructor(
    readonly MarkerMap: MapService['MarkerMap'] = FakeMarkerMap,
    readonly PinPickerMap: MapService['PinPickerMap'] = FakePinPickerMap,
  ) {}
}

/** Pick with `fireEvent(screen.getByTestId('date-picker'), 'confirm', '1998-04-12')`. */
export function FakeDatePicker({ initialDate }: DatePickerProps): ReactElement {
  return <View testID="date-picker" accessibilityValue={{ text: initialDate }} />;
}
