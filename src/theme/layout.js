export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const Radius = { control: 12, card: 16, hero: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const FORM_MAX_WIDTH = 480;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_DURATION_MS = 160;
