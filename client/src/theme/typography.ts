import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  serif: 'NotoSerif-Bold',
  sans: 'NotoSans-Regular',
  sansSemibold: 'NotoSans-SemiBold',
  monospace: 'JetBrainsMonoNL-Regular',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 30, lineHeight: 40 },
  headline: { fontFamily: FONT_FAMILIES.serif, fontSize: 25, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.sansSemibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.sansSemibold, fontSize: 13, lineHeight: 18 },
  code: { fontFamily: FONT_FAMILIES.monospace, fontSize: 15, lineHeight: 21 },
  codeSmall: { fontFamily: FONT_FAMILIES.monospace, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The system's text size setting enlarges text up to this factor. */
export const MAX_FONT_SCALE = 1.5;
