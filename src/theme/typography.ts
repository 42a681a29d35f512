import type { TextStyle } from 'react-native';

export const fontFamilies = {
  display: 'BarlowCondensed_800ExtraBold_Italic',
  metric: 'BarlowCondensed_700Bold',
  bold: 'Inter_700Bold',
  semiBold: 'Inter_600SemiBold',
  medium: 'Inter_500Medium',
};

const numeral: TextStyle = { fontFamily: fontFamilies.display, fontVariant: ['tabular-nums'] };
// The padding keeps the overhang of the last italic glyph inside the text box.
const display: TextStyle = { fontFamily: fontFamilies.display, textTransform: 'uppercase', paddingRight: 3 };
const metric: TextStyle = { fontFamily: fontFamilies.metric, fontVariant: ['tabular-nums'] };

export const typography = {
  numeralXl: { ...numeral, fontSize: 112, lineHeight: 112, paddingRight: 6 },
  numeralLg: { ...numeral, fontSize: 72, lineHeight: 72, paddingRight: 4 },
  numeralMd: { ...numeral, fontSize: 56, lineHeight: 56, paddingRight: 3 },
  displayLg: { ...display, fontSize: 40, lineHeight: 44 },
  displayMd: { ...display, fontSize: 28, lineHeight: 32 },
  displaySm: { ...display, fontSize: 22, lineHeight: 24 },
  metricLg: { ...metric, fontSize: 40, lineHeight: 44 },
  metricMd: { ...metric, fontSize: 28, lineHeight: 32 },
  metricSm: { ...metric, fontSize: 22, lineHeight: 24 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  footnote: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
