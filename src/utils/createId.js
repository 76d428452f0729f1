import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. It is unique but not a secret: the library uses `Math.random`. */
export function createId() {
  return uuid.v4();
}
