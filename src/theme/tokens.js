export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 8, button: 10, card: 12, sheet: 20, pill: 999 };

export const MIN_TARGET_SIZE = 44;

/** The layout of a row in a RowGroup. */
export const LIST_ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
};

/** Puts two children at opposite ends, or on two lines when they do not fit. */
export const WRAPPING_ROW_STYLE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
};

export const DISABLED_OPACITY = 0.4;

export const MAX_FONT_SCALE = 2;

/** Limits the font scale of display text and of labels in fixed grids. */
export const COMPACT_FONT_SCALE = 1.35;

/** The foreground and background color tokens of each tone. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

// The family selects the weight. With `fontWeight`, Android would look for
// another font file and fall back to the system font.
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function defineTextStyle(weight, fontSize, lineHeight, extraStyle) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    ...extraStyle,
  };
}

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

export const typography = {
  screenTitle: defineTextStyle('bold', 28, 34, { letterSpacing: -0.6 }),
  title: defineTextStyle('bold', 24, 29, { letterSpacing: -0.5 }),
  heading: defineTextStyle('semiBold', 17, 22),
  rowTitle: defineTextStyle('semiBold', 16, 21),
  body: defineTextStyle('regular', 15, 20),
  bodyStrong: defineTextStyle('semiBold', 15, 20),
  paragraph: defineTextStyle('regular', 15, 22),
  caption: defineTextStyle('regular', 13, 17),
  captionMedium: defineTextStyle('medium', 13, 17),
  captionStrong: defineTextStyle('semiBold', 13, 17),
  footnote: defineTextStyle('regular', 12, 16),
  footnoteStrong: defineTextStyle('semiBold', 12, 16),
  badge: defineTextStyle('bold', 11, 14),
  sectionLabel: defineTextStyle('bold', 11, 14, {
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  }),
  timeSmall: defineTextStyle('semiBold', 15, 20, TABULAR_FIGURES),
  time: defineTextStyle('bold', 22, 27, TABULAR_FIGURES),
  timeLarge: defineTextStyle('bold', 34, 42, TABULAR_FIGURES),
};
