import Share from 'react-native-share';
import type { Sharing } from '../types/device';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile({ uri, mimeType, name }) {
    await Share.open({ url: uri, type: mimeType, filename: name, failOnCancel: false });
  },
};
