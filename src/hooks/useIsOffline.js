import { useNetInfo } from '@react-native-community/netinfo';

export function useIsOffline() {
  // isConnected is null until NetInfo's first report, which means unknown, not offline.
  return useNetInfo().isConnected === false;
}
