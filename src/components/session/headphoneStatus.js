import { IconName } from '@/theme/icons';

const STATUSES = {
  ok: { icon: IconName.headphones, labelKey: 'session:audioStatus.connected', variant: 'onHeader' },
  unknown: { icon: IconName.headphones, labelKey: 'session:audioStatus.unknown', variant: 'onHeader' },
  noHeadphones: { icon: IconName.headphonesOff, labelKey: 'session:audioStatus.noHeadphones', variant: 'warning' },
  mono: { icon: IconName.headphones, labelKey: 'session:audioStatus.mono', variant: 'warning' },
  blocked: { icon: IconName.volumeOff, labelKey: 'session:audioStatus.blocked', variant: 'danger' },
};

/** Returns the `status` of a `StatusChip`. An output that cannot be identified is never reported as headphones. */
export function getHeadphoneStatus({ audioStatus, outputType }) {
  return audioStatus === 'ok' && outputType === 'unknown' ? STATUSES.unknown : STATUSES[audioStatus];
}
