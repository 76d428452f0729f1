import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { LanguagePicker } from '@/components/LanguagePicker';
import { ListCard } from '@/components/ListCard';
import { LookControls } from '@/components/viewer/LookControls';
import { PauseButton } from '@/components/viewer/PauseButton';
import { SoundCheckCard } from '@/components/viewer/SoundCheckCard';
import { ViewerCanvas } from '@/components/viewer/ViewerCanvas';
import { ViewerOverlay } from '@/components/viewer/ViewerOverlay';
import { getViewerState } from '@/components/viewer/viewerState';
import { cancelConfirmation, requestConfirmation } from '@/confirm/requestConfirmation';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { useLook } from '@/look/useLook';
import { LookSettingsScreen } from '@/screens/LookSettingsScreen';

/** Opens on Look settings if `storedLook` is null, as it is for a first-time client. */
export function ViewerScreen({ session, storedLook, rejoin, Actions, onClose, onLanguageChange, onLeave }) {
  const { t, i18n } = useTranslation();
  const state = getViewerState(useSessionSnapshot(session));
  const { look, setLook, hasSaveFailed } = useLook(storedLook);
  const [isLookOpen, setIsLookOpen] = useState(!storedLook);
  const { isRunning, isDisconnected } = state;
  const closeLook = () => setIsLookOpen(false);

  async function confirmLeave() {
    // The dialog covers Pause.
    if (state.canPause) {
      session.pause();
    }

    const isConfirmed = await requestConfirmation({
      title: t('client:viewer.leave.title'),
      message: t('client:viewer.leave.message'),
      confirmLabel: t('client:viewer.leave.confirm'),
      isDestructive: true,
    });

    if (isConfirmed) {
      onLeave();
    }
  }

  const exitDisconnectedSession = state.message?.rejoinKey ? onLeave : onClose;
  const exitViewer = isDisconnected ? exitDisconnectedSession : confirmLeave;

  useBackgroundSync(session);
  useKeepAwake(!isDisconnected);
  useHardwareBack(isLookOpen ? closeLook : exitViewer);

  // A new run needs the whole screen and a reachable Pause, and the end of the session must be seen.
  useEffect(() => {
    if (isRunning || isDisconnected) {
      setIsLookOpen(false);
      cancelConfirmation();
    }
  }, [isDisconnected, isRunning]);

  const canvas = (
    <ViewerCanvas
      isPreview={isLookOpen}
      isStimulusVisible={!state.message || (isLookOpen && !isRunning)}
      look={look}
      session={session}
    >
      <StatusBar hidden />
      <ViewerOverlay
        Actions={Actions}
        isPreview={isLookOpen}
        rejoin={rejoin}
        session={session}
        state={state}
        onExit={exitViewer}
        onOpenLook={() => setIsLookOpen(true)}
      />
    </ViewerCanvas>
  );

  return (
    <LookSettingsScreen
      isOpen={isLookOpen}
      pauseButton={state.canPause && <PauseButton session={session} state={state} />}
      preview={canvas}
      onClose={closeLook}
    >
      <LookControls hasSaveFailed={hasSaveFailed} look={look} onChange={setLook} />
      {!isRunning && <SoundCheckCard session={session} />}
      {!isRunning && (
        <ListCard>
          <LanguagePicker value={i18n.language} variant="row" onChange={onLanguageChange} />
        </ListCard>
      )}
    </LookSettingsScreen>
  );
}
