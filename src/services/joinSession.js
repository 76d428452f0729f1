import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

import { createHttpClient } from '@/services/httpClient';

const STORAGE_KEY = 'clientDeviceId';

const generatedDeviceId = uuid.v4();

async function getClientDeviceId() {
  try {
    const storedDeviceId = await AsyncStorage.getItem(STORAGE_KEY);

    if (uuid.validate(storedDeviceId)) {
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
