import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { RunButton } from '@/components/session/RunButton';
import { DIMMED_STYLE, OverlayFrame } from '@/components/viewer/OverlayFrame';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';

import { FullScreenButton } from '../components/FullScreenButton';
import { EndSessionButton } from './EndSessionButton';
import { ShortcutLegend } from './ShortcutLegend';

const LAPTOP_MEDIA_QUERY = '(hover: hover) and (min-width: 900px)';

export function ToolOverlay({ session, isFullScreen, onEnd, onToggleFullScreen }) {
  const { isRunInProgress } = useSessionSnapshot(session);
  const styles = useStyles();

  return (
    <OverlayFrame>
      <View style={[styles.topBar, isRunInProgress && DIMMED_STYLE]}>
        <EndSessionButton session={session} onEnd={onEnd} />
        <FullScreenButton isFullScreen={isFullScreen} onPress={onToggleFullScreen} />
      </View>
      {!isRunInProgress && window.matchMedia(LAPTOP_MEDIA_QUERY).matches && <ShortcutLegend />}
      {isFullScreen && (
        <View style={styles.runButton}>
          <RunButton isCompact session={session} />
        </View>
      )}
    </OverlayFrame>
  );
}

const useStyles = makeStyles({
  topBar: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  runButton: { alignSelf: 'center', minWidth: 160 },
});
