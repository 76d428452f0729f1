import { DEFAULT_SETTINGS, getPassDurationMs, hasPhotosensitivityRisk, mergeSettings } from '@/stimulation/settings';

it('has pass durations of 2,400, 1,350 and 300 ms at speeds 1, 8 and 15', () => {
  expect([1, 8, 15].map(getPassDurationMs)).toEqual([2400, 1350, 300]);
});

it.each([
  [12, 'lightAndSound', false],
  [13, 'lightAndSound', true],
  [15, 'lightOnly', true],
  [15, 'soundOnly', false],
])('at speed %i with %s reports the photosensitivity risk as %s', (speed, outputMode, expectedRisk) => {
  expect(hasPhotosensitivityRisk({ speed, outputMode })).toBe(expectedRisk);
});

it("omits a preset's id and label when merging", () => {
  expect(mergeSettings(DEFAULT_SETTINGS, { id: '1', label: 'AB', speed: 3 })).toEqual({
    ...DEFAULT_SETTINGS,
    speed: 3,
  });
});
