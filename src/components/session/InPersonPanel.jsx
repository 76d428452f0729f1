import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoNotDisturbTip } from '@/components/session/DoNotDisturbTip';
import { getHeadphoneStatus } from '@/components/session/headphoneStatus';
import { SessionActions } from '@/components/session/SessionActions';
import { SessionControls } from '@/components/session/SessionControls';
import { SessionLayout } from '@/components/session/SessionLayout';
import { SheetDescription } from '@/components/session/SheetDescription';
import { Sheet } from '@/components/Sheet';
import { SoundCheck } from '@/components/SoundCheck';
import { useEndConfirmation } from '@/hooks/useEndConfirmation';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';

export function InPersonPanel({ session }) {
  const { t } = useTranslation();
  const snapshot = useSessionSnapshot(session);
  const [isSoundCheckOpen, setIsSoundCheckOpen] = useState(false);

  useKeepAwake();
  useEndConfirmation({ session, message: t('session:end.message') });

  return (
    <SessionLayout session={session} status={getHeadphoneStatus(snapshot)} title={t('session:title')}>
      <DoNotDisturbTip />
      <SessionControls session={session} />
      <SessionActions session={session} onSoundCheck={() => setIsSoundCheckOpen(true)} />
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
