// Replaces @react-native-community/netinfo, whose own mock cannot report a change.
import { act } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';

const listeners = new Set();
let state = { isConnected: true };

function addEventListener(listener) {
  listeners.add(listener);

  return () => listeners.delete(listener);
}

export function useNetInfo() {
  return useSyncExternalStore(addEventListener, () => state);
}

export async function setIsConnected(isConnected) {
  state = { isConnected };
  await act(async () => listeners.forEach((listener) => listener(state)));
}

export function resetNetInfo() {
  state = { isConnected: true };
}

export default { addEventListener, configure: jest.fn() };
