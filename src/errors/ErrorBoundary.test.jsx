import { screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBoundary } from '@/errors/ErrorBoundary';

import { pressButton } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

function FailingComponent({ onUnmount }) {
  const [shouldThrow, setShouldThrow] = useState(false);

  useEffect(() => onUnmount, [onUnmount]);

  if (shouldThrow) {
    throw new Error('render failed');
  }

  return <Button title="Fail" onPress={() => setShouldThrow(true)} />;
}

it('unmounts its children after a render error, and mounts them again on Try again', async () => {
  const onUnmount = jest.fn();

  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderWithProviders(
    <ErrorBoundary>
      <FailingComponent onUnmount={onUnmount} />
    </ErrorBoundary>,
  );

  await pressButton('Fail');
  expect(onUnmount).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');
  expect(screen.getByText('Fail')).toBeOnTheScreen();
});
