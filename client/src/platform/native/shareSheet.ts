import Share from 'react-native-share';

import type { ShareSheet } from '../device';
import { encodeFileUrl } from './fileUrl';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({ url: encodeFileUrl(path), type: mimeType, failOnCancel: false });
  },
};
