import { useMemo } from 'react';
import { Platform, type TextStyle, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '../../../theme';

const LINE_HEIGHT = 24;

/** The advance of every JetBrains Mono glyph, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

export interface CodeMetrics {
  /** Already scaled by the system's text size, so use it with `allowFontScaling={false}`. */
  textStyle: TextStyle;
  lineHeight: number;
  characterWidth: number;
}

/** Lines never wrap and all have one height, so positions follow from these without measuring. */
export function useCodeMetrics(): CodeMetrics {
  const { fontScale, scale: pixelRatio } = useWindowDimensions();
  return useMemo(() => {
    const scale = Math.min(fontScale, MAX_FONT_SCALE);
    const fontSize = Math.round(TEXT_STYLES.codeSmall.fontSize * scale);
    const lineHeight = Math.round(LINE_HEIGHT * scale);
    // Android rounds each line's height up to whole pixels.
    const drawnHeight =
      Platform.OS === 'android' ? Math.ceil(lineHeight * pixelRatio) / pixelRatio : lineHeight;
    return {
      textStyle: { ...TEXT_STYLES.codeSmall, fontSize, lineHeight, includeFontPadding: false },
      lineHeight: drawnHeight,
      characterWidth: fontSize * CHARACTER_WIDTH_RATIO,
    };
  }, [fontScale, pixelRatio]);
}
