// Spacing, shape and type, which both themes share.
import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = 20;

/** The least width and height of anything that can be pressed. */
export const TARGET = 44;
export const CONTROL_HEIGHT = 48;

export const radius = {
  small: 8,
  control: 12,
  card: 14,
  sheet: 22,
  round: 999,
} as const;

export const shadows = {
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)' },
  overlay: { boxShadow: '0 12px 36px rgba(0, 0, 0, 0.2)' },
  sheet: { boxShadow: '0 -4px 14px rgba(0, 0, 0, 0.1)' },
} as const;

const FACES = {
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
};
export type FontWeight = keyof typeof FACES;

/** A phone names each weight's file; a browser picks it from the family. */
export const font = (weight: FontWeight) =>
  Platform.OS === 'web'
    ? { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight }
    : { fontFamily: FACES[weight] };

const type = (
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = 0
) => ({
  ...font(weight),
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typography = {
  display: type(28, 34, 700, -0.6),
  title: type(20, 26, 600, -0.35),
  figure: type(20, 26, 700, -0.35),
  heading: type(16, 22, 600, -0.18),
  lead: type(16, 22, 500, -0.18),
  row: type(14, 20, 500, -0.08),
  body: type(14, 20, 400, -0.08),
  label: type(13, 18, 500),
  detail: type(12, 17, 400),
  caption: type(11, 15, 600),
  section: { ...type(12, 17, 600, 0.5), textTransform: 'uppercase' },
  // Below 16, Safari zooms the page to a focused field.
  input: { ...font(400), fontSize: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Type that is large already grows less with the reader's text size, so that its words still fit a phone. */
export const MOST_GROWTH: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.6,
  figure: 1.6,
  heading: 1.8,
  lead: 1.8,
  input: 1.75,
};

/** For words in a control that cannot widen, such as a badge or a day of the month. */
export const TIGHT_GROWTH = 1.4;
