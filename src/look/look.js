import { SWATCHES } from '@/theme/colors';

export const LOOK_OPTIONS = {
  shape: ['line', 'orb', 'circle'],
  color: Object.values(SWATCHES),
  background: ['light', 'dark'],
  size: ['S', 'M', 'L'],
};

export const DEFAULT_LOOK = { shape: 'orb', color: SWATCHES.teal, background: 'dark', size: 'M' };

/** Replaces each field of `look` that is missing or is not one of its options with the default. */
export function sanitizeLook(look) {
  return Object.fromEntries(
    Object.entries(LOOK_OPTIONS).map(([field, options]) => [
      field,
      options.includes(look[field]) ? look[field] : DEFAULT_LOOK[field],
    ]),
  );
}
