import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisposable } from '@/hooks/useDisposable';
import { useAdapters } from '@/services/AdaptersContext';
import { createLocalSession } from '@/stimulation/localSession';

/** Returns a session that plays on this device while the component is mounted, or null during the first render. */
export function useLocalSession() {
  const { t } = useTranslation();
  const adapters = useAdapters();
  // Read once, so that a language change does not replace the session.
  const [labels] = useState(() => ({ title: t('session:lockScreenTitle') }));

  return useDisposable(useCallback(() => createLocalSession({ adapters, labels }), [adapters, labels]));
}
