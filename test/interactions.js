// For tests that use fake timers. Each helper returns after the requests and renders that it caused.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last button with this name, which is a dialog's if one is open. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Calls each listener that was passed to the mock `addEventListener` and has not been removed. */
async function emitEvent({ addEventListener }, event) {
  const { calls, results } = addEventListener.mock;
  const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);

  await act(async () => activeCalls.forEach(([, listener]) => listener(event)));
}

/** @param {'active' | 'background'} appState */
export function setAppState(appState) {
  return emitEvent(AppState, appState);
}

export function openLink(url) {
  return emitEvent(Linking, { url });
}
