import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpClient } from '@/services/httpClient';
import { createId } from '@/utils/createId';

const STORAGE_KEY = 'clientDeviceId';

const generatedDeviceId = createId();

async function getClientDeviceId() {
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

/**
 * Acquires the client lease of an online session.
 *
 * @param {{ joinCode: string } | { username: string, password: string }} joinDetails
 * @returns {Promise<{ sessionId: string, joinToken: string }>}
 */
export async function joinSession(config, joinDetails) {
  const clientDeviceId = await getClientDeviceId();
  const response = await createHttpClient(config).post('/sessions/join', { ...joinDetails, clientDeviceId });

  return response.data;
}
