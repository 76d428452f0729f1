import { getStimulusGeometry } from '@/components/viewer/stimulusGeometry';

it('moves a circle to within 8 points of each edge', () => {
  expect(getStimulusGeometry({ shape: 'circle', size: 'M' }, { width: 400, height: 800 })).toEqual({
    width: 62,
    height: 62,
    amplitude: 161,
  });
});

it.each([
  ['line', [27, 41, 60]],
  ['orb', [45, 69, 100]],
  ['circle', [22, 34, 50]],
])('fits three distinct sizes of the %s into a container 100 points high', (shape, expectedHeights) => {
  const getHeight = (size) => getStimulusGeometry({ shape, size }, { width: 400, height: 100 }).height;

  expect(['S', 'M', 'L'].map(getHeight)).toEqual(expectedHeights);
});
