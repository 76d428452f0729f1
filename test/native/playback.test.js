import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceTime,
  configureAutoSet,
  dragSlider,
  emitDeviceEvent,
  pressButton,
  recordBeeps,
  setIsScreenLocked,
} from './deviceActions';
import { device } from './fakeDevice';
import { openInPersonSession } from './launchApp';

beforeEach(() => openInPersonSession());

it('plays a set of alternating beeps with the API unreachable', async () => {
  await pressButton('Start');
  const beeps = await recordBeeps(2500);

  await pressButton('Stop');

  expect(beeps.map(({ side }) => side)).toEqual(['left', 'right', 'left', 'right']);
  expect(beeps.map(({ onsetMs }) => Math.round(onsetMs - beeps[0].onsetMs))).toEqual([0, 675, 1350, 2025]);
  expect(beeps[0]).toMatchObject({ frequencyHz: 440, peak: 0.3 });
  expect(await recordBeeps(2000)).toEqual([]);
  expect(screen.getByTestId('set-count')).toHaveTextContent('1');
});

it('completes 60 Auto Set sets while JavaScript timers are suspended', async () => {
  await configureAutoSet(60);
  await pressButton('Start');
  await setIsScreenLocked(true);

  const beeps = await recordBeeps(630000);

  expect(beeps).toHaveLength(2880);
  expect(beeps.at(-1).onsetMs - beeps[0].onsetMs).toBeCloseTo(608850, 1);
  expect(device.audioContext.connectedNodes.size).toBe(0);
  expect(device.audioApi.notification.isPlaying).toBe(false);
  expect(screen.getByTestId('set-count')).toHaveTextContent('60');
});

it('leaves no node connected after 1,000 slider changes', async () => {
  const volumes = Array.from({ length: 1000 }, (_, index) => 11 + (index % 10));

  await pressButton('Start');
  await dragSlider('Volume', volumes);
  await advanceTime(3000);
  await pressButton('Stop');
  await advanceTime(1500);

  const { beeps, connectedNodes } = device.audioContext;
  const intervalsMs = beeps.slice(1).map(({ onsetMs }, index) => Math.round(onsetMs - beeps[index].onsetMs));

  expect(connectedNodes.size).toBe(0);
  expect(new Set(intervalsMs)).toEqual(new Set([675]));
  expect(beeps.at(-1).peak).toBe(1);
});

if (Platform.OS === 'android') {
  it('stops the run and asks for confirmation on the back button', async () => {
    await pressButton('Start');
    await advanceTime(1000);

    await emitDeviceEvent('hardwareBackPress');

    expect(await recordBeeps(2000)).toEqual([]);
    expect(screen.getByText('End this session?')).toBeOnTheScreen();
  });
}
