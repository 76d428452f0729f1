import { mdiHeadphones, mdiHeadphonesOff, mdiVolumeOff } from '@mdi/js';

const STATUSES = {
  ok: { icon: mdiHeadphones, labelKey: 'session:audioStatus.connected', variant: 'onHeader' },
  unknown: { icon: mdiHeadphones, labelKey: 'session:audioStatus.unknown', variant: 'onHeader' },
  noHeadphones: { icon: mdiHeadphonesOff, labelKey: 'session:audioStatus.noHeadphones', variant: 'warning' },
  mono: { icon: mdiHeadphones, labelKey: 'session:audioStatus.mono', variant: 'warning' },
  blocked: { icon: mdiVolumeOff, labelKey: 'session:audioStatus.blocked', variant: 'danger' },
};

/** Returns the `status` of a `StatusChip`. An output that cannot be identified is never reported as headphones. */
export function getHeadphoneStatus({ audioStatus, outputType }) {
  return audioStatus === 'ok' && outputType === 'unknown' ? STATUSES.unknown : STATUSES[audioStatus];
}
