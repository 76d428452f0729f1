const SIZE_SCALES = { S: 0.65, M: 1, L: 1.45 };

// `width` and `height` are multiples of the circle's diameter; the orb's include its glow. `maxHeightFraction` limits
// size L to a part of the container, so that it passes between the Viewer's controls.
const SHAPE_SCALES = {
  line: { width: 0.24, height: 2.6, maxHeightFraction: 0.6 },
  orb: { width: 1.8, height: 1.8, maxHeightFraction: 1 },
  circle: { width: 1, height: 1, maxHeightFraction: 0.5 },
};

const EDGE_MARGIN = 8;

/** Returns the stimulus's box and `amplitude`, its distance from the center at either edge, in points. */
export function getStimulusGeometry({ shape, size }, container) {
  const shapeScale = SHAPE_SCALES[shape];
  // Grows slower than the screen: 61 points on a portrait phone, 118 on a laptop.
  const preferredDiameter = 3.1 * Math.sqrt(container.width);
  // The limit is that of size L, so that the three sizes still differ in a low container.
  const maxDiameter = (container.height * shapeScale.maxHeightFraction) / (shapeScale.height * SIZE_SCALES.L);
  const diameter = Math.min(preferredDiameter, maxDiameter) * SIZE_SCALES[size];
  const width = Math.round(diameter * shapeScale.width);

  return {
    width,
    height: Math.round(diameter * shapeScale.height),
    amplitude: Math.max(0, (container.width - width) / 2 - EDGE_MARGIN),
  };
}
