import { createContext, useContext } from 'react';

/**
 * The device and store APIs whose implementation differs between entry points.
 *
 * @typedef {object} Adapters
 * @property {{ apiUrl: string, siteUrl: string, timeouts?: object }} config
 * @property {object} audio Creates audio contexts and reports their output latency.
 * @property {object} audioRoute Reports the current audio output and its changes.
 * @property {object} audioSession Activates the system audio session and its lock-screen controls.
 * @property {object} secureStorage `getItem`, `setItem` and `removeItem` on the Keychain or Keystore.
 * @property {object} billing `getOffers`, `purchase`, `restore` and `getEntitlement`.
 * @property {object} clipboard `getText` and `setText`.
 * @property {object} share `shareText`.
 * @property {object} keepAwake `activate`, which returns the release function.
 */

export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export function useAdapters() {
  return useContext(AdaptersContext);
}
