import { mdiCogOutline, mdiLogout } from '@mdi/js';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { AudioNotice } from '@/components/viewer/AudioNotice';
import { ConnectionStatus } from '@/components/viewer/ConnectionStatus';
import { PauseButton } from '@/components/viewer/PauseButton';
import { ViewerMessage } from '@/components/viewer/ViewerMessage';
import { ViewerSetupHints } from '@/components/viewer/ViewerSetupHints';
import { FORM_MAX_WIDTH, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

// The lowest opacity at which the text color keeps a contrast of 4.5 on both viewer backgrounds.
const DIMMED_OPACITY = 0.65;

/** The Viewer's controls and messages. `state` is the result of `getViewerState`. */
export function ViewerOverlay({ session, state, rejoin, actions, onExit, onOpenLook }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  const safeAreaStyle = {
    paddingBottom: Math.max(insets.bottom, Spacing.lg),
    paddingHorizontal: Math.max(insets.left, insets.right, Spacing.lg),
    paddingTop: Math.max(insets.top, Spacing.sm),
  };

  return (
    <View style={[styles.overlay, safeAreaStyle]}>
      {!state.isDisconnected && (
        <View style={[styles.topBar, state.isRunning && styles.dimmed]}>
          <View style={styles.status}>{state.isConnected && <ConnectionStatus state={state} />}</View>
          {actions}
          <IconButton color="text" icon={mdiCogOutline} label={t('client:look.open')} onPress={onOpenLook} />
          <IconButton
            isDirectional
            color="text"
            icon={mdiLogout}
            label={t('client:viewer.leave.action')}
            size={22}
            onPress={onExit}
          />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <AudioNotice audioStatus={state.audioStatus} session={session} />
        <View style={styles.center}>
          {state.message && (
            <ViewerMessage
              isDisconnected={state.isDisconnected}
              message={state.message}
              rejoin={rejoin}
              onExit={onExit}
            />
          )}
        </View>
        {state.isBeforeFirstRun && <ViewerSetupHints session={session} state={state} />}
      </ScrollView>
      {state.isRunning && (
        <View style={[styles.pause, styles.dimmed]}>
          <PauseButton session={session} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles({
  overlay: { flex: 1 },
  topBar: { alignItems: 'center', flexDirection: 'row', minHeight: TOUCH_TARGET_SIZE },
  status: { flex: 1, marginStart: Spacing.sm },
  dimmed: { opacity: DIMMED_OPACITY },
  content: { alignSelf: 'center', flexGrow: 1, maxWidth: FORM_MAX_WIDTH, width: '100%' },
  center: { flexGrow: 1 },
  pause: { alignItems: 'center' },
});
