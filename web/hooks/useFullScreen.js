import { useEffect, useState } from 'react';

function exitFullScreen() {
  if (document.fullscreenElement) {
    document.exitFullscreen();
  }
}

/**
 * Full screen, until unmount. `isFullScreen` also toggles on iPhone Safari, which has no Fullscreen API, so that a page
 * can still enlarge its own layout.
 */
export function useFullScreen() {
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    const handleChange = () => setIsFullScreen(Boolean(document.fullscreenElement));

    document.addEventListener('fullscreenchange', handleChange);

    return () => {
      document.removeEventListener('fullscreenchange', handleChange);
      exitFullScreen();
    };
  }, []);

  function toggleFullScreen() {
    setIsFullScreen(!isFullScreen);

    if (isFullScreen) {
      exitFullScreen();
    } else if (document.fullscreenEnabled) {
      document.documentElement.requestFullscreen();
    }
  }

  return { isFullScreen, toggleFullScreen };
}
