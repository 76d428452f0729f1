import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHookAsync } from '@testing-library/react-native';

import { loadLook } from '@/look/lookStorage';
import { useLook } from '@/look/useLook';

it('stores the default look of a first-time client', async () => {
  await renderHookAsync(() => useLook(null));

  expect(await loadLook()).toEqual({ shape: 'orb', color: '#14968C', background: 'dark', size: 'M' });
});

it('does not replace a look that could not be loaded with the default', async () => {
  await AsyncStorage.setItem('clientLook', '{"version":2}');

  await renderHookAsync(() => useLook(null));

  expect(await AsyncStorage.getItem('clientLook')).toBe('{"version":2}');
});
