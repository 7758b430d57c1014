import { fireEvent, render, screen } from '@testing-library/react-native';

import { MarkerMap } from './MarkerMap';
import { PinPickerMap } from './PinPickerMap';

const mockCommands = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockCommands);
    return <View {...props} />;
  }
  return { __esModule: true, default: MockView, Marker: MockView, PROVIDER_GOOGLE: 'google' };
});

const BASE_PROPS = { colorScheme: 'light', accessibilityLabel: 'Map' } as const;
const KABWATA = { lat: -15.435, lng: 28.3087 };
const CHILENJE = { lat: -15.4496, lng: 28.3379 };
const CHILENJE_CENTER = { latitude: CHILENJE.lat, longitude: CHILENJE.lng };
const onChange = jest.fn();

function createPicker(value = KABWATA) {
  return <PinPickerMap {...BASE_PROPS} value={value} onChange={onChange} />;
}

function createTracker(coordinates = KABWATA) {
  return (
    <MarkerMap
      {...BASE_PROPS}
      isInteractive
      markers={[{ id: 'agent', kind: 'agent', label: 'Mutale', coordinates }]}
    />
  );
}

function emitMapEvent(name: string, ...values: unknown[]) {
  fireEvent(screen.getByLabelText('Map'), name, ...values);
}

function renderReadyMap(element: React.ReactElement) {
  render(element);
  emitMapEvent('layout', { nativeEvent: { layout: { width: 360, height: 240 } } });
  emitMapEvent('mapReady');
  jest.clearAllMocks();
}

test('dragging the picker reports its centre without moving the camera again', () => {
  renderReadyMap(createPicker());

  emitMapEvent('regionChangeComplete', CHILENJE_CENTER, { isGesture: true });
  screen.rerender(createPicker(CHILENJE));

  expect(onChange).toHaveBeenCalledWith(CHILENJE);
  expect(mockCommands.animateCamera).not.toHaveBeenCalled();
});

test('a new value moves the picker without reporting a change', () => {
  renderReadyMap(createPicker());

  screen.rerender(createPicker(CHILENJE));
  emitMapEvent('regionChangeComplete', CHILENJE_CENTER, { isGesture: false });

  expect(mockCommands.animateCamera).toHaveBeenCalledWith({ center: CHILENJE_CENTER });
  expect(onChange).not.toHaveBeenCalled();
});

test('the agent marker animates to a new position and the camera follows', () => {
  renderReadyMap(createTracker());

  screen.rerender(createTracker(CHILENJE));

  expect(mockCommands.animateMarkerToCoordinate).toHaveBeenCalledWith(CHILENJE_CENTER, 1000);
  expect(mockCommands.animateToRegion.mock.lastCall[0]).toMatchObject(CHILENJE_CENTER);
});

test('the camera stops following once the user has moved the map', () => {
  renderReadyMap(createTracker());

  emitMapEvent('regionChangeComplete', CHILENJE_CENTER, { isGesture: true });
  screen.rerender(createTracker(CHILENJE));

  expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
});
