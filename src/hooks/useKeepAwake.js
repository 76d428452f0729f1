import { useEffect } from 'react';

import { useAdapters } from '@/services/AdaptersContext';

/** Keeps the screen on while the calling component is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true) {
  const { keepAwake } = useAdapters();

  useEffect(() => (isEnabled ? keepAwake.activate() : undefined), [isEnabled, keepAwake]);
}
