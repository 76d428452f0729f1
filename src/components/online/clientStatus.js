import {
  mdiAccountClockOutline,
  mdiAccountOffOutline,
  mdiCheckCircle,
  mdiWifiOff,
  mdiWifiStrength1Alert,
  mdiWifiSync,
} from '@mdi/js';

const CONNECTION_STATUSES = {
  connecting: { icon: mdiWifiSync, labelKey: 'online:status.connecting', variant: 'onHeader' },
  reconnecting: { icon: mdiWifiSync, labelKey: 'online:status.reconnecting', variant: 'warning' },
  retriesExhausted: { icon: mdiWifiOff, labelKey: 'online:status.offline', variant: 'danger' },
};
const CLIENT_STATUSES = {
  waiting: { icon: mdiAccountClockOutline, labelKey: 'online:status.waiting', variant: 'onHeader' },
  connected: { icon: mdiCheckCircle, labelKey: 'online:status.connected', variant: 'success' },
  unstable: { icon: mdiWifiStrength1Alert, labelKey: 'online:status.unstable', variant: 'warning' },
  disconnected: { icon: mdiAccountOffOutline, labelKey: 'online:status.disconnected', variant: 'danger' },
};

/** Returns the `status` of a `StatusChip`. Without its own connection, this device knows nothing about the client. */
export function getClientStatus({ clientStatus, connectionStatus }) {
  return CONNECTION_STATUSES[connectionStatus] ?? CLIENT_STATUSES[clientStatus];
}
