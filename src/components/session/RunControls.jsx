import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageLine } from '@/components/session/MessageLine';
import { RunButton } from '@/components/session/RunButton';
import { getLocalRunMessage } from '@/components/session/runMessage';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';

function getAction(t, session, { canResume, connectionStatus }) {
  if (connectionStatus === 'retriesExhausted') {
    return { title: t('common:tryAgain'), onPress: () => session.reconnect() };
  }

  return canResume ? { title: t('session:run.resume'), onPress: () => session.resume() } : undefined;
}

/** The message line and the Start or Stop button. Anchor it to the bottom edge, so that no message moves Stop. */
export function RunControls({ session, buttonHeight, getMessage = getLocalRunMessage }) {
  const { t } = useTranslation();
  const snapshot = useSessionSnapshot(session);

  return (
    <View>
      <MessageLine
        action={getAction(t, session, snapshot)}
        message={getMessage(t, snapshot, session.getCounters().setCount)}
      />
      <RunButton height={buttonHeight} session={session} />
    </View>
  );
}
