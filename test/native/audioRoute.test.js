import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeRoute,
  configureAutoSet,
  pressButton,
  recordBeeps,
  setIsScreenLocked,
} from './deviceActions';
import { openInPersonSession } from './launchApp';

async function startSet(route) {
  await openInPersonSession({ route });
  await pressButton('Start');

  return recordBeeps(1200);
}

describe('unplugging mid-set', () => {
  beforeEach(async () => {
    await startSet();
    await changeRoute({ outputType: 'speaker' });
  });

  it('pauses the sound and freezes the counters', async () => {
    expect(await recordBeeps(2000)).toEqual([]);
    expect(screen.getByText('Paused: the headphones disconnected.')).toBeOnTheScreen();
    expect(screen.getByTestId('set-time')).toHaveTextContent('0:01');
    expect(screen.getByTestId('set-count')).toHaveTextContent('0');
  });

  it('stays silent after replugging until Resume is pressed', async () => {
    await changeRoute({ outputType: 'wired' });
    expect(await recordBeeps(2000)).toEqual([]);

    await pressButton('Resume');
    expect(await recordBeeps(1000)).toHaveLength(2);
  });
});

it('pauses when unplugged on the lock screen', async () => {
  await startSet();
  await setIsScreenLocked(true);

  await changeRoute({ outputType: 'speaker' });

  expect(await recordBeeps(2000)).toEqual([]);
});

it('cancels the scheduled set when unplugged in the inter-set delay, and resumes with it', async () => {
  await openInPersonSession();
  await configureAutoSet(2);
  await pressButton('Start');
  await advanceTime(8000);

  await changeRoute({ outputType: 'speaker' });
  expect(await recordBeeps(4000)).toEqual([]);

  await changeRoute({ outputType: 'wired' });
  await pressButton('Resume');
  expect(await recordBeeps(8000)).toHaveLength(48);
  expect(screen.getByTestId('set-count')).toHaveTextContent('2');
});

it('pauses when the output moves from wired to Bluetooth headphones', async () => {
  await startSet();

  await changeRoute({ outputType: 'bluetooth', outputLatencyMs: 200 });

  expect(await recordBeeps(2000)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
});

it('warns and keeps playing when the route becomes mono', async () => {
  await startSet({ outputType: 'bluetooth' });

  await changeRoute({ isMono: true });

  expect(await recordBeeps(1000)).toHaveLength(2);
  expect(screen.getByText(/^Both ears hear the same sound/)).toBeOnTheScreen();
});

it('warns and allows Start without headphones', async () => {
  expect(await startSet({ outputType: 'speaker' })).toHaveLength(2);
  expect(screen.getByText('Connect headphones for left–right sound.')).toBeOnTheScreen();
});
