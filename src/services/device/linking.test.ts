import { Linking } from 'react-native';

import { appLauncher } from './linking';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test('the maps app opens with a pin on the coordinates', async () => {
  await appLauncher.openMapsApp({ lat: -15.435, lng: 28.3087 });

  expect(Linking.openURL).toHaveBeenLastCalledWith('geo:-15.435,28.3087?q=-15.435,28.3087');
});

test('the dialler receives a formatted number without its spaces', async () => {
  await appLauncher.openDialer('+260 97 123 4567');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+260971234567');
});
