import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';

import { LookControls } from '@/components/viewer/LookControls';
import { SoundOnlyLabel } from '@/components/viewer/SoundOnlyLabel';
import { ViewerCanvas } from '@/components/viewer/ViewerCanvas';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLocalSession } from '@/hooks/useLocalSession';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { useLook } from '@/look/useLook';
import { isStimulusEnabled } from '@/stimulation/settings';

import { useFullScreen } from '../hooks/useFullScreen';
import { ToolOverlay } from './ToolOverlay';
import { ToolPanel } from './ToolPanel';
import { useToolShortcuts } from './useToolShortcuts';

function ToolLayout({ session, initialLook, onEnd }) {
  const { settings } = useSessionSnapshot(session);
  const { look, setLook, hasSaveFailed } = useLook(initialLook);
  const { isFullScreen, toggleFullScreen } = useFullScreen();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  const isLandscape = width > height;

  useKeepAwake();
  useToolShortcuts(session, toggleFullScreen);

  return (
    <View style={[styles.tool, isLandscape && styles.landscapeTool]}>
      <ViewerCanvas isStimulusVisible={isStimulusEnabled(settings)} look={look} session={session}>
        {!isStimulusEnabled(settings) && <SoundOnlyLabel color="primary" />}
        <ToolOverlay
          isFullScreen={isFullScreen}
          session={session}
          onEnd={onEnd}
          onToggleFullScreen={toggleFullScreen}
        />
      </ViewerCanvas>
      {!isFullScreen && (
        <View style={isLandscape ? styles.landscapePanel : styles.portraitPanel}>
          <ToolPanel isLandscape={isLandscape} session={session}>
            <LookControls hasSaveFailed={hasSaveFailed} look={look} onChange={setLook} />
          </ToolPanel>
        </View>
      )}
    </View>
  );
}

export function FreeTool(props) {
  const session = useLocalSession();

  return session && <ToolLayout {...props} session={session} />;
}

const useStyles = makeStyles((theme) => ({
  tool: { backgroundColor: theme.colors.background, flex: 1 },
  landscapeTool: { flexDirection: 'row' },
  landscapePanel: { maxWidth: '50%', width: 390 },
  portraitPanel: { flex: 3.2, maxHeight: 680 },
}));
