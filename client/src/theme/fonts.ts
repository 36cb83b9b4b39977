import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSerif_700Bold } from '@expo-google-fonts/noto-serif/700Bold';

import JetBrainsMono from '../../generated/JetBrainsMonoNL-Regular.ttf';
import { FONT_FAMILIES } from './typography';

/** The bundled font files by family name. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: NotoSerif_700Bold,
  [FONT_FAMILIES.sans]: NotoSans_400Regular,
  [FONT_FAMILIES.sansSemibold]: NotoSans_600SemiBold,
  [FONT_FAMILIES.monospace]: JetBrainsMono,
};
