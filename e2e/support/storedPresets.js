const BASE_PRESET = {
  speed: 8,
  volume: 6,
  tone: 'mid',
  autoSetEnabled: false,
  autoSetCount: 5,
  passLimit: null,
  outputMode: 'lightAndSound',
  updatedAt: '2027-01-04T09:00:00.000Z',
};

const PRESETS = [
  { label: 'AB' },
  { label: 'Fox', speed: 11, volume: 9, tone: 'low', autoSetEnabled: true, autoSetCount: 4 },
  { label: 'JK', speed: 10, volume: 5, passLimit: 24 },
  { label: 'Maple', speed: 3, volume: 4, tone: 'low', outputMode: 'soundOnly' },
].map((preset) => ({ ...BASE_PRESET, id: preset.label, ...preset }));

/** Replaces the stored presets, by default with AB, Fox, JK and Maple, and relaunches the app. */
export async function relaunchWithPresets(page, json = JSON.stringify({ version: 1, presets: PRESETS })) {
  await page.evaluate((value) => localStorage.setItem('presets', value), json);
  await page.reload();
}
