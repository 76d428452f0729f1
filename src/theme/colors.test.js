import { DARK_COLORS, LIGHT_COLORS, STATUS_COLORS, SWATCHES, VIEWER_BACKGROUNDS } from '@/theme/colors';

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger', 'success', 'warning'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(STATUS_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
];

const GRAPHIC_PAIRS = [
  ['controlBorder', 'surface'],
  ['controlBorder', 'background'],
  ['onPrimary', 'controlBorder'],
  ['accent', 'header'],
];

it('computes the reference contrast ratios', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it('defines the same tokens in both themes', () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (mode, colors) => {
  it.each(TEXT_PAIRS)('has at least 4.5:1 for %s text on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('has at least 3:1 for %s graphics on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });

  it.each(Object.entries(SWATCHES))('has at least 3:1 for the %s swatch in the viewer', (_name, swatch) => {
    expect(getContrastRatio(swatch, VIEWER_BACKGROUNDS[mode])).toBeGreaterThanOrEqual(3);
  });
});
