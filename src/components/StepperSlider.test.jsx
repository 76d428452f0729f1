import { fireEvent, render, screen } from '@testing-library/react-native';

import { initAppI18n } from '@/i18n/initAppI18n';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

import { StepperSlider } from './StepperSlider';

function renderSlider(value) {
  const onChange = jest.fn();

  render(<StepperSlider label="Speed" max={15} min={1} value={value} onChange={onChange} />, {
    wrapper: AppThemeProvider,
  });

  return { onChange, slider: screen.getByRole('adjustable', { name: 'Speed' }) };
}

beforeAll(initAppI18n);

it.each([
  ['increment', 8, [[9]]],
  ['decrement', 8, [[7]]],
  ['increment', 15, []],
  ['decrement', 1, []],
])('handles a screen reader’s %s at %d', (actionName, value, expectedCalls) => {
  const { onChange, slider } = renderSlider(value);

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['ArrowRight', 9],
  ['ArrowDown', 7],
])('handles the %s key', (key, expected) => {
  const { onChange, slider } = renderSlider(8);

  fireEvent(slider, 'keyDown', { nativeEvent: { key }, preventDefault() {} });

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('disables only + at the maximum', () => {
  renderSlider(15);

  expect(screen.getByRole('button', { name: 'Increase Speed' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decrease Speed' })).toBeEnabled();
});
