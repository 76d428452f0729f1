import AsyncStorage from '@react-native-async-storage/async-storage';

import { sanitizeLook } from '@/look/look';

const STORAGE_KEY = 'clientLook';
const FORMAT_VERSION = 1;

/** Resolves to the stored look, or to null if there is none or it cannot be read. */
export async function loadLook() {
  try {
    const storedData = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));

    return storedData?.version === FORMAT_VERSION ? sanitizeLook(storedData.look) : null;
  } catch {
    return null;
  }
}

export async function saveLook(look) {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, look }));
}

/** Keeps stored data that `loadLook` could not read. */
export async function saveLookIfAbsent(look) {
  if ((await AsyncStorage.getItem(STORAGE_KEY)) === null) {
    await saveLook(look);
  }
}
