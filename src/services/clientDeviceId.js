import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from '@/utils/createId';

const STORAGE_KEY = 'clientDeviceId';

const generatedDeviceId = createId();

/** Resolves to the id with which this device replaces its own connection after a reload or relaunch. */
export async function getClientDeviceId() {
  try {
    const storedDeviceId = await AsyncStorage.getItem(STORAGE_KEY);

    if (storedDeviceId) {
      return storedDeviceId;
    }

    await AsyncStorage.setItem(STORAGE_KEY, generatedDeviceId);
  } catch {
    // Blocked or full storage must not prevent joining. The id then lasts until the next launch or reload.
  }

  return generatedDeviceId;
}
