import { IconName } from '@/theme/icons';

const CONNECTION_STATUSES = {
  connecting: { icon: IconName.wifiSync, labelKey: 'online:status.connecting', variant: 'onHeader' },
  reconnecting: { icon: IconName.wifiSync, labelKey: 'online:status.reconnecting', variant: 'warning' },
  retriesExhausted: { icon: IconName.wifiOff, labelKey: 'online:status.offline', variant: 'danger' },
};
const CLIENT_STATUSES = {
  waiting: { icon: IconName.accountClockOutline, labelKey: 'online:status.waiting', variant: 'onHeader' },
  connected: { icon: IconName.checkCircle, labelKey: 'online:status.connected', variant: 'success' },
  unstable: { icon: IconName.wifiStrength1Alert, labelKey: 'online:status.unstable', variant: 'warning' },
  disconnected: { icon: IconName.accountOffOutline, labelKey: 'online:status.disconnected', variant: 'danger' },
};

/** Returns the `status` of a `StatusChip`. Without its own connection, this device knows nothing about the client. */
export function getClientStatus({ clientStatus, connectionStatus }) {
  return CONNECTION_STATUSES[connectionStatus] ?? CLIENT_STATUSES[clientStatus];
}
