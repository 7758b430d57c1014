import Share from 'react-native-share';

import type { ShareSheet } from '../types/system';

export const shareSheet: ShareSheet = {
  async shareText({ title, message }) {
    await Share.open({ title, message, failOnCancel: false });
  },
};
