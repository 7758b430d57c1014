import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('dismissing the share sheet is not an error', async () => {
  await shareSheet.shareText({ title: 'Tomatoes', message: 'K20 on Tumako' });

  expect(Share.open).toHaveBeenCalledWith({
    title: 'Tomatoes',
    message: 'K20 on Tumako',
    failOnCancel: false,
  });
});
