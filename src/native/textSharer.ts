import { Share } from 'react-native';

import type { TextSharer } from '../shared/services/Services';

export const textSharer: TextSharer = {
  // A mail app takes its subject from `title` on Android and from `subject` on iOS.
  shareText: async (title, text) => {
    await Share.share({ title, message: text }, { subject: title });
  },
};
