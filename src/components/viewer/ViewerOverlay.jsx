import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { AudioNotice } from '@/components/viewer/AudioNotice';
import { ConnectionStatus } from '@/components/viewer/ConnectionStatus';
import { DIMMED_STYLE, OverlayFrame } from '@/components/viewer/OverlayFrame';
import { PauseButton } from '@/components/viewer/PauseButton';
import { ViewerMessage } from '@/components/viewer/ViewerMessage';
import { ViewerSetupHints } from '@/components/viewer/ViewerSetupHints';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { IconName } from '@/theme/icons';
import { FORM_MAX_WIDTH, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

/**
 * The Viewer's controls and messages. `state` is the result of `getViewerState`. With `isPreview`, as in Look settings,
 * only the status and `Actions` remain.
 */
export function ViewerOverlay({ session, state, rejoin, isPreview, Actions, onExit, onOpenLook }) {
  const { t } = useTranslation();
  const isLandscape = useWindowLayout() === 'landscape';
  const styles = useStyles();
  const { canPause, isDisconnected, isRunning, message } = state;

  return (
    <OverlayFrame isPreview={isPreview}>
      {!isDisconnected && (
        <View style={[styles.topBar, isRunning && DIMMED_STYLE]}>
          <View style={styles.status}>
            {(isPreview || state.statusKey !== message?.titleKey) && <ConnectionStatus state={state} />}
          </View>
          {Actions && <Actions canPause={canPause} session={session} />}
          {!isPreview && (
            <>
              <IconButton color="text" icon={IconName.cogOutline} label={t('client:look.open')} onPress={onOpenLook} />
              <IconButton
                isDirectional
                color="text"
                icon={IconName.logout}
                label={t('client:viewer.leave.action')}
                size={22}
                onPress={onExit}
              />
            </>
          )}
        </View>
      )}
      {!isPreview && (
        <ScrollView contentContainerStyle={styles.content}>
          <AudioNotice audioStatus={state.audioStatus} session={session} />
          {state.isBeforeFirstRun && !message && state.audioStatus === 'ok' && (
            <View style={[styles.greeting, !isLandscape && styles.portraitGreeting]}>
              <Text isCentered color="textSecondary" maxFontSizeMultiplier={1.15}>
                {t('client:viewer.waiting.message')}
              </Text>
            </View>
          )}
          <View style={styles.center}>
            {message && (
              <ViewerMessage isDisconnected={isDisconnected} message={message} rejoin={rejoin} onExit={onExit} />
            )}
          </View>
          {state.isBeforeFirstRun && <ViewerSetupHints session={session} state={state} />}
        </ScrollView>
      )}
      {canPause && !isPreview && (
        <View style={[styles.pause, DIMMED_STYLE]}>
          <PauseButton session={session} state={state} />
        </View>
      )}
    </OverlayFrame>
  );
}

const useStyles = makeStyles({
  topBar: { alignItems: 'center', flexDirection: 'row', minHeight: TOUCH_TARGET_SIZE },
  status: { flex: 1, marginStart: Spacing.sm },
  content: { alignSelf: 'center', flexGrow: 1, maxWidth: FORM_MAX_WIDTH, width: '100%' },
  greeting: { flexGrow: 0.7, justifyContent: 'center' },
  portraitGreeting: { paddingHorizontal: '15%' },
  center: { flexGrow: 1 },
  pause: { alignItems: 'center' },
});
