import { useEffect, useState } from 'react';

import { DEFAULT_LOOK } from '@/look/look';
import { saveLook, saveLookIfAbsent } from '@/look/lookStorage';

/** Holds the look and writes it to the device. `storedLook` is the result of `loadLook`. */
export function useLook(storedLook) {
  const [initialLook] = useState(storedLook ?? DEFAULT_LOOK);
  const [look, setLook] = useState(initialLook);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useEffect(() => {
    // An unchanged look is stored too, because Look settings open by themselves only while none is stored.
    const writeLook = look === initialLook ? saveLookIfAbsent : saveLook;

    writeLook(look).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }, [initialLook, look]);

  return { look, setLook, hasSaveFailed };
}
