import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PresetPicker } from '@/components/presets/PresetPicker';
import { DoNotDisturbTip } from '@/components/session/DoNotDisturbTip';
import { getHeadphoneStatus } from '@/components/session/headphoneStatus';
import { RunControls } from '@/components/session/RunControls';
import { SessionActions } from '@/components/session/SessionActions';
import { SessionControls } from '@/components/session/SessionControls';
import { SessionCounters } from '@/components/session/SessionCounters';
import { SessionLayout } from '@/components/session/SessionLayout';
import { SheetDescription } from '@/components/session/SheetDescription';
import { StatusChip } from '@/components/session/StatusChip';
import { useSessionLayout } from '@/components/session/useSessionLayout';
import { Sheet } from '@/components/Sheet';
import { SoundCheck } from '@/components/SoundCheck';
import { useEndConfirmation } from '@/hooks/useEndConfirmation';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';

export function InPersonPanel({ session }) {
  const { t } = useTranslation();
  const snapshot = useSessionSnapshot(session);
  const { isCompact, isTablet } = useSessionLayout();
  const [isSoundCheckOpen, setIsSoundCheckOpen] = useState(false);

  useKeepAwake();
  useEndConfirmation({ session, getMessage: () => t('session:end.message') });

  return (
    <SessionLayout
      chips={
        <>
          <StatusChip status={getHeadphoneStatus(snapshot)} />
          <PresetPicker
            isDisabled={snapshot.isRunInProgress}
            settings={snapshot.settings}
            onSelect={session.updateSettings}
          />
        </>
      }
      counters={<SessionCounters isCompact={isCompact} isLarge={isTablet} session={session} />}
      runControls={<RunControls session={session} />}
      title={t('session:title')}
    >
      <DoNotDisturbTip />
      <SessionControls session={session}>
        <SessionActions session={session} onSoundCheck={() => setIsSoundCheckOpen(true)} />
      </SessionControls>
      <Sheet
        isVisible={isSoundCheckOpen}
        title={t('session:soundCheck.title')}
        onClose={() => setIsSoundCheckOpen(false)}
      >
        <SheetDescription>{t('session:soundCheck.description')}</SheetDescription>
        <SoundCheck onPlay={session.playSoundCheck} />
      </Sheet>
    </SessionLayout>
  );
}
