// For tests that use fake timers. Each helper returns after the requests and renders that it caused.
import { act, fireEvent, screen } from '@testing-library/react-native';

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
