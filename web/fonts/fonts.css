/* Manrope (licence: src/assets/fonts/OFL.txt). Each family pins one weight of the same variable font files. */
@font-face {
  font-display: swap;
  font-family: 'Manrope-Regular';
  font-weight: 400;
  src: url('./Manrope-latin.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-Regular';
  font-weight: 400;
  src: url('./Manrope-latin-ext.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-017F;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-Regular';
  font-weight: 400;
  src: url('./Manrope-cyrillic.woff2');
  unicode-range: U+0400-045F, U+2116;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-SemiBold';
  font-weight: 600;
  src: url('./Manrope-latin.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-SemiBold';
  font-weight: 600;
  src: url('./Manrope-latin-ext.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-017F;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-SemiBold';
  font-weight: 600;
  src: url('./Manrope-cyrillic.woff2');
  unicode-range: U+0400-045F, U+2116;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-Bold';
  font-weight: 700;
  src: url('./Manrope-latin.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-Bold';
  font-weight: 700;
  src: url('./Manrope-latin-ext.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-017F;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-Bold';
  font-weight: 700;
  src: url('./Manrope-cyrillic.woff2');
  unicode-range: U+0400-045F, U+2116;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-ExtraBold';
  font-weight: 800;
  src: url('./Manrope-latin.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-ExtraBold';
  font-weight: 800;
  src: url('./Manrope-latin-ext.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-017F;
}
@font-face {
  font-display: swap;
  font-family: 'Manrope-ExtraBold';
  font-weight: 800;
  src: url('./Manrope-cyrillic.woff2');
  unicode-range: U+0400-045F, U+2116;
}
