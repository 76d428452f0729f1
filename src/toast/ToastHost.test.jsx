import { act, screen } from '@testing-library/react-native';

import { showToast } from '@/toast/showToast';

import { advanceTime } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

it('shows the newest toast for its whole duration', async () => {
  jest.useFakeTimers();
  await renderWithProviders(null);

  act(() => showToast('Saved'));
  act(() => showToast('Failed', 'danger'));
  await advanceTime(5999);
  expect(screen.getByRole('alert')).toHaveTextContent('Failed');

  await advanceTime(1);
  expect(screen.queryByRole('alert')).toBeNull();
});
