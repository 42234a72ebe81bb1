import Share from 'react-native-share';

import type { ShareSheet } from '@domain/ports/media';

import { encodeFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({ url: encodeFileUri(path), type: mimeType, failOnCancel: false });
  },
};
