import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { RunControls } from '@/components/session/RunControls';
import { SessionControls } from '@/components/session/SessionControls';
import { SessionCounters } from '@/components/session/SessionCounters';
import { createLocalSession } from '@/stimulation/localSession';

import { createFakeAudioDevice } from '../../../test/fakeAudioDevice';
import { advanceTime, pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';

const onControlsRender = jest.fn();
let session;

function touchButton(name) {
  // fireEvent skips disabled elements, which do receive raw touch events on a phone.
  act(() => screen.getByRole('button', { name }).props.onTouchStart());
}

beforeEach(async () => {
  jest.useFakeTimers();
  session = createLocalSession({ adapters: createFakeAudioDevice().adapters });

  await renderWithProviders(
    <>
      <SessionCounters session={session} />
      <Profiler id="controls" onRender={onControlsRender}>
        <SessionControls session={session} />
        <RunControls session={session} />
      </Profiler>
    </>,
  );
  await pressButton('Start');
  await advanceTime(1000);
});

afterEach(() => jest.clearAllTimers());

it('stops on touch-down', () => {
  fireEvent(screen.getByRole('button', { name: 'Stop' }), 'touchStart');

  expect(session.getSnapshot().phase).toBe('stopped');
});

it('stops on a screen reader’s activation, which has no touch-down', async () => {
  await pressButton('Stop');

  expect(session.getSnapshot().phase).toBe('stopped');
});

it('does not start when the finger that pressed Stop lifts after the Start lock', async () => {
  touchButton('Stop');
  await advanceTime(2000);
  await pressButton('Start');

  expect(session.getSnapshot().phase).toBe('stopped');
});

it('does not start from a touch that began during the Start lock', async () => {
  await pressButton('Stop');
  touchButton('Start');
  await advanceTime(2000);
  await pressButton('Start');

  expect(session.getSnapshot().phase).toBe('stopped');
});

it('starts from a new touch after the Start lock', async () => {
  touchButton('Stop');
  await advanceTime(700);
  touchButton('Start');
  await pressButton('Start');

  expect(session.getSnapshot().phase).toBe('playing');
});

it('shows Start as disabled during the Start lock', async () => {
  await pressButton('Stop');
  await advanceTime(400);

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('re-renders only the counters while a set plays', async () => {
  onControlsRender.mockClear();

  await advanceTime(10500);

  expect(screen.getByTestId('set-time')).toHaveTextContent('0:11');
  expect(onControlsRender).not.toHaveBeenCalled();
});
