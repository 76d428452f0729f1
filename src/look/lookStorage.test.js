import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadLook } from '@/look/lookStorage';

it('reads format version 1', async () => {
  await AsyncStorage.setItem(
    'clientLook',
    '{"version":1,"look":{"shape":"line","color":"#3B82E0","background":"light","size":"S"}}',
  );

  expect(await loadLook()).toEqual({ shape: 'line', color: '#3B82E0', background: 'light', size: 'S' });
});

it('replaces invalid fields with their defaults', async () => {
  await AsyncStorage.setItem('clientLook', '{"version":1,"look":{"shape":"star","color":"#FF0000","size":"L"}}');

  expect(await loadLook()).toEqual({ shape: 'orb', color: '#14968C', background: 'dark', size: 'L' });
});

it.each(['{"version":1,', '{"version":1}', '{"version":2,"look":{}}'])('resolves to null for %s', async (text) => {
  await AsyncStorage.setItem('clientLook', text);

  expect(await loadLook()).toBeNull();
});
