import type { TextStyle } from 'react-native';

export const typography = {
  hero: { fontSize: 36, lineHeight: 44, fontWeight: '700', letterSpacing: -0.8 },
  tabTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  pageTitle: { fontSize: 19, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  figure: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  input: { fontSize: 16, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12.5, lineHeight: 17, fontWeight: '400' },
  captionStrong: { fontSize: 12.5, lineHeight: 17, fontWeight: '600' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
  microStrong: { fontSize: 11, lineHeight: 14, fontWeight: '700', letterSpacing: -0.4 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Returns an upper estimate of the width of semibold text with tabular numerals, in ems. */
export function estimateTextEms(text: string): number {
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  const fullWidthCount = text.match(/[%\u3000-\uFFEF]/g)?.length ?? 0;
  return (
    (text.length - separatorCount - fullWidthCount) * 0.66 + separatorCount * 0.3 + fullWidthCount
  );
}

export const MAX_FONT_SCALE = 2;
/** For text in a box of fixed size, such as a calendar cell or a chart axis. */
export const MAX_BOXED_FONT_SCALE = 1.3;
