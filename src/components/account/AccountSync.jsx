import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { usePendingEndRetry } from '@/hooks/usePendingEndRetry';
import { selectIsTokenRejected, signedOut } from '@/store/accountSlice';
import { useGetAccountQuery } from '@/store/api/accountApi';
import { showToast } from '@/toast/showToast';

/** Refreshes the profile, retries unconfirmed session ends, and signs out after a 401 once no session is open. */
export function AccountSync({ isSessionOpen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isTokenRejected = useSelector(selectIsTokenRejected);

  useGetAccountQuery();
  usePendingEndRetry();

  useEffect(() => {
    if (isTokenRejected && !isSessionOpen) {
      dispatch(signedOut());
      showToast(t('errors:api.unauthorized'), 'warning');
    }
  }, [dispatch, isSessionOpen, isTokenRejected, t]);

  return null;
}
