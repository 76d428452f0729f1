// Each family is both a file name (Android) and a PostScript name (iOS).
const FONT_FAMILIES = {
  400: 'Manrope-Regular',
  600: 'Manrope-SemiBold',
  700: 'Manrope-Bold',
  800: 'Manrope-ExtraBold',
};

const TEXT_VARIANTS = {
  display: { fontSize: 36, fontWeight: '800', lineHeight: 44 },
  title: { fontSize: 28, fontWeight: '800', lineHeight: 34 },
  heading: { fontSize: 22, fontWeight: '800', lineHeight: 28 },
  subheading: { fontSize: 18, fontWeight: '700', lineHeight: 24 },
  body: { fontSize: 16, fontWeight: '400', lineHeight: 22 },
  bodyStrong: { fontSize: 16, fontWeight: '600', lineHeight: 22 },
  label: { fontSize: 16, fontWeight: '700', lineHeight: 22 },
  caption: { fontSize: 14, fontWeight: '400', lineHeight: 19 },
  captionStrong: { fontSize: 14, fontWeight: '600', lineHeight: 19 },
  small: { fontSize: 13, fontWeight: '400', lineHeight: 18 },
};

// As in the system's own type scales, large text grows less, so that a long word still fits a line.
const MAX_FONT_SCALES = { display: 1.2, title: 1.2, heading: 1.4, subheading: 1.7 };
const DEFAULT_MAX_FONT_SCALE = 2;

export function getMaxFontScale(variant) {
  return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
}

export function getFontStyle(variant, usesSystemFont) {
  const { fontWeight, ...metrics } = TEXT_VARIANTS[variant];

  return usesSystemFont ? { ...metrics, fontWeight } : { ...metrics, fontFamily: FONT_FAMILIES[fontWeight] };
}
