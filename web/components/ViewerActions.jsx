import { useFullScreen } from '../hooks/useFullScreen';
import { useShortcuts } from '../hooks/useShortcuts';
import { FullScreenButton } from './FullScreenButton';

/** What a browser adds to the Viewer: Space pauses, and F or a button toggles full screen. */
export function ViewerActions({ session, canPause }) {
  const { isFullScreen, toggleFullScreen } = useFullScreen();

  useShortcuts({ f: toggleFullScreen }, { onSpaceInterrupt: canPause ? () => session.pause() : null });

  return document.fullscreenEnabled && <FullScreenButton isFullScreen={isFullScreen} onPress={toggleFullScreen} />;
}
