import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Stimulus } from '@/components/viewer/Stimulus';
import { DEFAULT_LOOK } from '@/look/look';
import { startRun } from '@/stimulation/run';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

import { createFakeViewerSession } from '../../../test/fakeViewerSession';
import { advanceTime } from '../../../test/interactions';

const getTranslateX = () => getAnimatedStyle(screen.getByTestId('stimulus')).transform[0].translateX;

it('follows the clock of the session from edge to edge without a React render', async () => {
  const session = { ...createFakeViewerSession(), getStimulusTimeMs: () => performance.now() - 300 };
  const handleRender = jest.fn();

  // Reanimated installs its frame callback registry on the first real frame.
  await new Promise(globalThis.requestAnimationFrame);
  jest.useFakeTimers();
  await renderAsync(
    <Profiler id="stimulus" onRender={handleRender}>
      <Stimulus look={{ ...DEFAULT_LOOK, shape: 'circle' }} session={session} />
    </Profiler>,
  );
  fireEvent(screen.getByTestId('stimulus-track'), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  handleRender.mockClear();

  session.updateSnapshot({ run: startRun({ ...DEFAULT_SETTINGS, speed: 1 }, session.getStimulusTimeMs()) });

  await advanceTime(1200);
  expect(getTranslateX()).toBeCloseTo(161, 0);
  await advanceTime(1200);
  expect(getTranslateX()).toBeCloseTo(-161, 0);
  expect(handleRender).not.toHaveBeenCalled();
});
