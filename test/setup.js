import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';
import { setUpTests } from 'react-native-reanimated';

import { cancelConfirmation } from '@/confirm/requestConfirmation';
import { hideToast } from '@/toast/showToast';

import { resetNetInfo } from './fakeNetInfo';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('./fakeNetInfo'));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

setUpTests();

// Reanimated creates its frame callback registry in a real zero-delay timer, which must fire before any fake timer.
beforeAll(() => delay(0));

// The default of 1 s is too short for a first render on a loaded machine.
configure({ asyncUtilTimeout: 8000 });

// @react-navigation/stack reads InteractionManager when it is imported, which would warn in every test file.
const printWarning = console.warn;

console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

beforeEach(async () => {
  cancelConfirmation();
  hideToast();
  resetNetInfo();
  await AsyncStorage.clear();
});
