import Ionicons from '@expo/vector-icons/Ionicons';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require('../../../assets/fonts/figtree-regular.ttf'),
  [FONT_FAMILIES.semibold]: require('../../../assets/fonts/figtree-semibold.ttf'),
  [FONT_FAMILIES.bold]: require('../../../assets/fonts/figtree-bold.ttf'),
  ...Ionicons.font,
};
