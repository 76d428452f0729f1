import { useLayoutEffect, useState } from 'react';

/**
 * Returns the object that `createInstance` makes, or null during the first render. The object is disposed on unmount,
 * which includes an error boundary's, and whenever `createInstance` changes.
 */
export function useDisposable(createInstance) {
  const [instance, setInstance] = useState(null);

  useLayoutEffect(() => {
    const createdInstance = createInstance();

    setInstance(createdInstance);

    return () => createdInstance.dispose();
  }, [createInstance]);

  return instance;
}
