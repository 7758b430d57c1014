import { launchImageLibrary } from 'react-native-image-picker';

import { gallery } from './gallery';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibrary);

test('returns at most maxCount photos, even if the picker ignores the limit', async () => {
  launchPicker.mockResolvedValueOnce({ assets: [{ uri: 'first.jpg' }, { uri: 'second.jpg' }] });

  expect(await gallery.pickImages({ maxCount: 1 })).toEqual([{ uri: 'first.jpg' }]);
  expect(launchPicker.mock.lastCall?.[0]).toMatchObject({ mediaType: 'photo', selectionLimit: 1 });
});

test('cancelling returns no images', async () => {
  launchPicker.mockResolvedValueOnce({ didCancel: true });

  expect(await gallery.pickImages({ maxCount: 6 })).toEqual([]);
});

test('a picker error rejects', async () => {
  launchPicker.mockResolvedValueOnce({ errorCode: 'others' });

  await expect(gallery.pickImages({ maxCount: 1 })).rejects.toThrow('errorCode=others');
});
