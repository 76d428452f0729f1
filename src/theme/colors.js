// colors.test.js checks the contrast ratio of every foreground and background pair.
const SHARED_COLORS = {
  accent: '#7FD1CB',
  controlBorder: '#7C8C91',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D3E4E5',
  onSwatch: '#FFFFFF',
  qrBackground: '#FFFFFF',
  qrForeground: '#16262A',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  backdrop: 'rgba(13, 23, 25, 0.55)',
  background: '#F6F4EF',
  danger: '#A8432A',
  dangerTint: '#FBE9E3',
  divider: '#E7E7E1',
  header: '#0F5C63',
  headerTint: '#317379',
  onPrimary: '#FFFFFF',
  primary: '#0F5C63',
  primaryTint: '#E0EFEE',
  shadow: 'rgba(22, 38, 42, 0.08)',
  success: '#1F7A4D',
  successTint: '#E4F3EA',
  surface: '#FFFFFF',
  surfaceOnTint: '#FFFFFF',
  text: '#16262A',
  textSecondary: '#51636A',
  warning: '#8A5A00',
  warningTint: '#FBF0DA',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  backdrop: 'rgba(0, 0, 0, 0.7)',
  background: '#0D1719',
  danger: '#F0A58C',
  dangerTint: '#40231B',
  divider: '#25373B',
  header: '#12383D',
  headerTint: '#335458',
  onPrimary: '#0D1719',
  primary: '#7FD1CB',
  primaryTint: '#1E3A3D',
  shadow: 'rgba(0, 0, 0, 0.3)',
  success: '#7FD6A4',
  successTint: '#173426',
  surface: '#162427',
  surfaceOnTint: 'rgba(255, 255, 255, 0.14)',
  text: '#E8F0F0',
  textSecondary: '#9DB1B5',
  warning: '#F0C674',
  warningTint: '#3A2E12',
};

/** Token names of the `variant` values that chips, notices and toasts share. */
export const STATUS_COLORS = {
  danger: { background: 'dangerTint', foreground: 'danger' },
  info: { background: 'primaryTint', foreground: 'primary' },
  onHeader: { background: 'headerTint', foreground: 'onHeader' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
};

export const VIEWER_BACKGROUNDS = { light: '#F6F4EF', dark: '#0B1113' };

// No swatch is saturated red, which raises the photosensitivity risk.
export const SWATCHES = {
  teal: '#14968C',
  blue: '#3B82E0',
  violet: '#8B6FE0',
  rose: '#D1608F',
  coral: '#D9664A',
  amber: '#B8800F',
  green: '#3F9B4F',
  slate: '#7A8A94',
};
