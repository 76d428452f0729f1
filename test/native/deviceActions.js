import { Picker } from '@react-native-picker/picker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { device } from './fakeDevice';

const STEP_MS = 25;

/** Advances the monotonic clock, the audio thread and, unless they are suspended, the JavaScript timers. */
export function advanceTime(durationMs) {
  return act(async () => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      if (device.areTimersSuspended) {
        device.suspendedDurationMs += STEP_MS;
      } else {
        await jest.advanceTimersByTimeAsync(STEP_MS);
      }

      device.audioContext?.render(STEP_MS);
    }
  });
}

/** Returns the beeps that the next `durationMs` contain. */
export async function recordBeeps(durationMs) {
  const previousBeepCount = device.audioContext.beeps.length;

  await advanceTime(durationMs);

  return device.audioContext.beeps.slice(previousBeepCount);
}

/** Presses the last button with this name, which is a dialog's if one is open. */
export const pressButton = (name) => fireEventAsync.press(screen.getAllByRole('button', { name }).at(-1));
export const changeRoute = (changes) => act(async () => device.audioRoute.changeRoute(changes));
export const emitAudioEvent = (eventName, event) => act(async () => device.audioApi.emitEvent(eventName, event));
export const emitDeviceEvent = (eventName, event) => act(async () => DeviceEventEmitter.emit(eventName, event));

/** Only Android suspends timers on the lock screen. The app must not depend on them on iOS either. */
export async function setIsScreenLocked(isLocked) {
  device.areTimersSuspended = isLocked;
  AppState.currentState = isLocked ? 'background' : 'active';
  await emitDeviceEvent('appState:change', AppState.currentState);
}

/** A phone call. iOS stops the audio engine. Android takes the audio focus away and lets playback continue. */
export async function interruptAudio() {
  const { isObservingInterruptions } = device.audioApi;

  if (Platform.OS === 'ios') {
    await device.audioContext.suspend();
  } else {
    device.audioApi.isObservingInterruptions = false;
    await act(async () => device.audioRoute.emitEvent('phoneCall'));
  }

  if (isObservingInterruptions) {
    await emitAudioEvent('interruption', { type: 'began', shouldResume: false });
  }
}

/** Sends the event of a dragged native slider for each of `values`, one step of time apart. */
export function dragSlider(name, values) {
  const nativeSlider = screen.getByRole('adjustable', { name }).findByType('RNCSlider');

  // A synchronous act() renders once instead of once for each value.
  return act(() => {
    for (const value of values) {
      nativeSlider.props.onRNCSliderValueChange({ nativeEvent: { value } });
      jest.advanceTimersByTime(STEP_MS);
      device.audioContext.render(STEP_MS);
    }
  });
}

/** Selects speed 15, at which a set lasts 7.2 s, and `setCount` sets. */
export async function configureAutoSet(setCount) {
  await dragSlider('Speed', [15]);
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Auto Set' }));
  await pressButton(/^Number of sets/);
  await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', setCount, setCount - 2);
  await pressButton('Done');
}
