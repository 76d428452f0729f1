// Resolves to null where the browser refuses: hidden tab, battery saver or insecure origin.
async function requestWakeLock() {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

export const keepAwake = {
  activate() {
    let wakeLockRequest = requestWakeLock();

    // The browser releases the lock whenever the tab is hidden.
    function handleVisibilityChange() {
      if (document.visibilityState === 'visible') {
        wakeLockRequest = requestWakeLock();
      }
    }

    document.addEventListener('visibilitychange', handleVisibilityChange);

    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      wakeLockRequest.then((wakeLock) => wakeLock?.release());
    };
  },
};
