import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { requestEndConfirmation } from '@/components/session/requestEndConfirmation';
import { IconName } from '@/theme/icons';

/** Stops the run, asks, and calls `onEnd`, so that the next client starts from the default settings and counters. */
export function EndSessionButton({ session, onEnd }) {
  const { t } = useTranslation();

  async function confirmEnd() {
    if (session.getSnapshot().isRunInProgress) {
      session.stop();
    }

    if (await requestEndConfirmation(t, t('session:end.message'))) {
      onEnd();
    }
  }

  return <IconButton color="text" icon={IconName.close} label={t('session:end.confirm')} onPress={confirmEnd} />;
}
