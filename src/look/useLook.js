import { useEffect, useState } from 'react';

import { DEFAULT_LOOK } from '@/look/look';
import { saveLook } from '@/look/lookStorage';

/** Holds the look and writes it to the device. `storedLook` is the result of `loadLook`. */
export function useLook(storedLook) {
  const [look, setLook] = useState(storedLook ?? DEFAULT_LOOK);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useEffect(() => {
    saveLook(look).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }, [look]);

  return { look, setLook, hasSaveFailed };
}
