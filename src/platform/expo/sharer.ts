import { shareAsync } from 'expo-sharing';

import type { Sharer } from '../sharer';

export const sharer: Sharer = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
