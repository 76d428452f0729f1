import { fireEvent, screen } from '@testing-library/react-native';

import { StepperSlider } from '@/components/StepperSlider';

import { renderWithProviders } from '../../test/renderWithProviders';

async function renderSlider(value) {
  const onChange = jest.fn();

  await renderWithProviders(<StepperSlider label="Speed" max={15} min={1} value={value} onChange={onChange} />);

  return { onChange, slider: screen.getByRole('adjustable', { name: 'Speed' }) };
}

it.each([
  ['increment', 8, [[9]]],
  ['decrement', 8, [[7]]],
  ['increment', 15, []],
  ['decrement', 1, []],
])('handles a screen reader’s %s at %d', async (actionName, value, expectedCalls) => {
  const { onChange, slider } = await renderSlider(value);

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['ArrowRight', 9],
  ['ArrowDown', 7],
])('handles the %s key', async (key, expected) => {
  const { onChange, slider } = await renderSlider(8);

  fireEvent(slider, 'keyDown', { nativeEvent: { key }, preventDefault() {} });

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('disables only + at the maximum', async () => {
  await renderSlider(15);

  expect(screen.getByRole('button', { name: 'Increase Speed' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decrease Speed' })).toBeEnabled();
});
