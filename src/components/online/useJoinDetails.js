import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useReplaceSessionCredentialsMutation } from '@/store/api/sessionApi';
import { selectSessionPassword } from '@/store/credentialsSlice';
import { showToast } from '@/toast/showToast';

/** Returns the current join details, and the state of the request that replaces them. */
export function useJoinDetails(onlineSession) {
  const { t } = useTranslation();
  const [{ joinUrl, username }, setLatestSession] = useState(onlineSession);
  const password = useSelector((state) => selectSessionPassword(state, username));
  const [replaceCredentials, { error, isLoading }] = useReplaceSessionCredentialsMutation();

  const replaceDetails = async () => {
    const { data } = await replaceCredentials(onlineSession.id);

    if (data) {
      setLatestSession(data);
      showToast(t('online:invite.replaced'));
    }
  };

  return { details: { joinUrl, password, username }, replacement: { error, isLoading, replaceDetails } };
}
