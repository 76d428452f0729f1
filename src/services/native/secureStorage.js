import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

// Without `accessControl: 'none'` every read asks for biometrics.
const OPTIONS = { service: 'evenside', accessControl: 'none' };

export const secureStorage = {
  getItem: async (key) => (await getItem(key, OPTIONS))?.value ?? null,
  setItem: (key, value) => setItem(key, value, OPTIONS),
  removeItem: (key) => deleteItem(key, OPTIONS),
};
