import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { InPersonSessionScreen } from '@/screens/InPersonSessionScreen';

import { createFakeAudioDevice } from '../../test/fakeAudioDevice';
import { advanceTime, pressButton } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

const getButton = (name) => screen.getByRole('button', { name });

async function renderSession(deviceOptions) {
  const device = createFakeAudioDevice(deviceOptions);
  const rendering = await renderWithProviders(InPersonSessionScreen, { adapters: device.adapters });

  await advanceTime(100);

  return { ...rendering, device };
}

async function playFor(durationMs) {
  await pressButton('Start');
  await advanceTime(durationMs);
}

async function selectCount(label, index) {
  await pressButton(new RegExp(`^${label}`));
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', null, index);
  await pressButton('Done');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a manual set', () => {
  it('is silent until Start, with the default settings', async () => {
    const { device } = await renderSession();

    await advanceTime(2000);

    expect(device.context.beeps).toEqual([]);
    expect(screen.getByText('1.35 s per pass')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable', { name: 'Volume' })).toHaveAccessibilityValue({ now: 6 });
    expect(screen.getByRole('radio', { name: 'Mid' })).toBeChecked();
    expect(screen.getByTestId('session-time')).toHaveTextContent('0:00');
  });

  it('counts the set time and the passes', async () => {
    await renderSession();
    await playFor(5300);

    expect(screen.getByTestId('set-time')).toHaveTextContent('0:05');
    expect(screen.getByText('4 passes')).toBeOnTheScreen();
  });

  it('freezes the set time on Stop while the session time runs on', async () => {
    await renderSession();
    await playFor(5300);
    await pressButton('Stop');
    await advanceTime(3000);

    expect(screen.getByTestId('set-count')).toHaveTextContent('1');
    expect(screen.getByTestId('set-time')).toHaveTextContent('0:05');
    expect(screen.getByTestId('session-time')).toHaveTextContent('0:08');
  });

  it('ends by itself at the pass limit', async () => {
    const { device } = await renderSession();

    await pressButton('Stop after', 'switch');
    await selectCount('Passes per set', 0);
    await playFor(7000);

    expect(device.context.beeps).toHaveLength(8);
    expect(screen.getByText('Set finished.')).toBeOnTheScreen();
  });

  it('remembers the pass limit while it is switched off', async () => {
    await renderSession();
    await pressButton('Stop after', 'switch');
    await selectCount('Passes per set', 26);
    await pressButton('Stop after', 'switch');
    await pressButton('Stop after', 'switch');

    expect(getButton('Passes per set: 30 passes')).toBeOnTheScreen();
  });

  it.each(['Preset', 'Sound check', 'Save as preset'])('disables %s, which would hide Stop', async (name) => {
    await renderSession();
    await playFor(100);

    expect(getButton(name)).toBeDisabled();
  });
});

describe('Auto Set', () => {
  beforeEach(async () => {
    await renderSession();
    await pressButton('Auto Set', 'switch');
    await selectCount('Number of sets', 0);
  });

  it('shows the set and the pass in progress', async () => {
    await playFor(3000);

    expect(screen.getByText('Set 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Pass 3 of 24')).toBeOnTheScreen();
  });

  it('counts down the inter-set delay', async () => {
    await playFor(34000);

    expect(screen.getByText('Next set in')).toBeOnTheScreen();
    expect(screen.getByTestId('set-time')).toHaveTextContent('2');
  });

  it('says when the last set has finished', async () => {
    await playFor(70000);

    expect(screen.getByText('Auto Set finished.')).toBeOnTheScreen();
    expect(screen.getByTestId('set-count')).toHaveTextContent('2');
  });

  it('replaces the picker with inline steppers during a run', async () => {
    await playFor(100);
    await pressButton('Increase Number of sets');

    expect(screen.queryByRole('button', { name: /^Number of sets/ })).toBeNull();
    expect(screen.getByText('Set 1 of 3')).toBeOnTheScreen();
  });
});

describe('audio output', () => {
  it('warns without headphones and still allows Start', async () => {
    await renderSession({ outputType: 'speaker' });

    expect(screen.getByText('Connect headphones for left–right sound.')).toBeOnTheScreen();
    expect(getButton('Start')).toBeEnabled();
  });

  it('does not claim headphones for an unknown output', async () => {
    await renderSession({ outputType: 'unknown' });

    expect(within(screen.getByTestId('session-status')).getByText('Use headphones')).toBeOnTheScreen();
  });

  it('warns about mono output', async () => {
    const { device } = await renderSession();

    act(() => device.setRoute({ isMono: true }));

    expect(screen.getByText(/^Both ears hear the same sound/)).toBeOnTheScreen();
  });

  it('offers Resume and Stop after the headphones disconnect', async () => {
    const { device } = await renderSession();

    await playFor(1000);
    act(() => device.setRoute({ outputType: 'speaker' }));

    expect(screen.getByText('Paused: the headphones disconnected.')).toBeOnTheScreen();
    expect(getButton('Resume')).toBeEnabled();
    expect(getButton('Stop')).toBeEnabled();
  });

  it('continues the same set on Resume after an interruption', async () => {
    const { device } = await renderSession();

    await playFor(1000);
    act(() => device.interruptAudio());
    await pressButton('Resume');

    expect(screen.getByTestId('run-message')).toHaveTextContent('Set 1');
  });

  it('reports an audio clock that does not advance', async () => {
    await renderSession({ clockRate: 0 });
    await playFor(3000);

    expect(screen.getByText(/^The sound could not start/)).toBeOnTheScreen();
  });

  it('names the interruption when it also stops the audio clock', async () => {
    const { device } = await renderSession({ clockRate: 0 });

    await playFor(100);
    act(() => device.interruptAudio());
    await advanceTime(3000);

    expect(screen.getByText(/^Paused: a call/)).toBeOnTheScreen();
  });

  it('plays one beep on the side chosen in the sound check', async () => {
    const { device } = await renderSession();

    await pressButton('Sound check');
    await pressButton('Right');
    await advanceTime(3000);

    expect(device.context.beeps).toMatchObject([{ side: 'right' }]);
  });
});

describe('leaving', () => {
  it.each(['End session', 'Back'])('%s stops the run before it asks', async (name) => {
    await renderSession();
    await playFor(1000);
    await pressButton(name);

    expect(screen.getByText('End this session?')).toBeOnTheScreen();
    expect(screen.getByTestId('run-message')).toHaveTextContent('Stopped.');
  });

  it('stops the run and asks on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');

    await renderSession();
    await playFor(1000);
    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByText('End this session?')).toBeOnTheScreen();
    expect(screen.getByTestId('run-message')).toHaveTextContent('Stopped.');
  });

  it('keeps the counters when the confirmation is cancelled', async () => {
    await renderSession();
    await playFor(1000);
    await pressButton('End session');
    await pressButton('Cancel');

    expect(screen.getByTestId('set-count')).toHaveTextContent('1');
  });

  it('returns to Home and releases the audio session and the wake lock', async () => {
    const { adapters, device, navigationRef } = await renderSession();

    await pressButton('End session');
    await pressButton('End session');
    await advanceTime(1000);

    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.HOME);
    expect(device.isAudioSessionActive()).toBe(false);
    expect(adapters.keepAwake.activate.mock.results[0].value).toHaveBeenCalledTimes(1);
  });

  it('opens the Preset Editor with the current settings and keeps the session', async () => {
    const { device, navigationRef } = await renderSession();

    await pressButton('Increase Speed');
    await pressButton('Save as preset');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: ROUTES.PRESET_EDITOR,
      params: { settings: { speed: 9 } },
    });
    expect(device.isAudioSessionActive()).toBe(true);
  });
});

describe('Do Not Disturb tip', () => {
  it('can be dismissed in the first session', async () => {
    await renderSession();
    await pressButton('Dismiss tip');

    expect(screen.queryByText(/Do Not Disturb/)).toBeNull();
  });

  it('is absent from the second session', async () => {
    await renderSession();
    await screen.unmountAsync();
    await renderSession();

    expect(screen.queryByText(/Do Not Disturb/)).toBeNull();
  });
});
