import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import { connectivity } from './connectivity';
import { imageTransport } from './imageTransport';
import { appLauncher } from './linking';
import { shareSheet } from './shareSheet';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('NetInfo isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('dismissing the share sheet is not an error', async () => {
  await shareSheet.shareText({ title: 'Tomatoes', message: 'K20 on Tumako' });

  expect(Share.open).toHaveBeenCalledWith({
    title: 'Tomatoes',
    message: 'K20 on Tumako',
    failOnCancel: false,
  });
});

test('an upload part has the name and type that Android requires', async () => {
  const formData = new FormData();
  const appendPart = jest.spyOn(formData, 'append');

  await imageTransport.appendImage(formData, 'file', { uri: 'file:///receipt.jpg' });

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: 'file:///receipt.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('the maps app opens with a pin on the coordinates', async () => {
  await appLauncher.openMapsApp({ lat: -15.435, lng: 28.3087 });

  expect(Linking.openURL).toHaveBeenLastCalledWith('geo:-15.435,28.3087?q=-15.435,28.3087');
});

test('the dialler receives a formatted number without its spaces', async () => {
  await appLauncher.openDialer('+260 97 123 4567');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+260971234567');
});
