import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { requestConfirmation } from '@/confirm/requestConfirmation';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useRequireEntitlement } from '@/hooks/useRequireEntitlement';
import { ROUTES } from '@/navigation/routes';
import { endOnlineSession, useGetCurrentSessionQuery } from '@/store/api/sessionApi';

// Another device of the account can open or end a session while this screen is shown.
const POLL_INTERVAL_MS = 30000;

export function useOnlineSessionActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const requireEntitlement = useRequireEntitlement();
  const openSession = useOpenSession();
  const { data: currentSession } = useGetCurrentSessionQuery(undefined, {
    pollingInterval: POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
    skip: !isFocused || isOffline,
  });

  const createSession = () => openSession(ROUTES.ONLINE_SESSION);

  // Needs no entitlement: an expiry never ends an open session.
  function returnToSession() {
    // This screen still receives presses while another session's screen slides in.
    if (navigation.isFocused()) {
      navigation.navigate(ROUTES.ONLINE_SESSION, { isReturning: true });
    }
  }

  async function confirmReplacement() {
    const isConfirmed = await requestConfirmation({
      title: t('account:home.replaceSessionTitle'),
      message: t('account:home.replaceSessionMessage'),
      confirmLabel: t('account:home.replaceSessionConfirm'),
      isDestructive: true,
    });

    if (isConfirmed) {
      dispatch(endOnlineSession(currentSession.id));
      createSession();
    }
  }

  // The check comes first, so that the open session is kept if no new one can open.
  const replaceSession = () => requireEntitlement(confirmReplacement);

  return { hasOpenSession: Boolean(currentSession), createSession, replaceSession, returnToSession };
}
