import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { usePendingEndRetry } from '@/hooks/usePendingEndRetry';
import { selectIsAccountDeleted, selectIsTokenRejected, signedOut } from '@/store/accountSlice';
import { useGetAccountQuery } from '@/store/api/accountApi';
import { showToast } from '@/toast/showToast';

/**
 * Refreshes the profile and retries unconfirmed session ends. After a 401 or an account deletion, it signs out once no
 * session is open.
 */
export function AccountSync({ isSessionOpen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isAccountDeleted = useSelector(selectIsAccountDeleted);
  const isTokenRejected = useSelector(selectIsTokenRejected);

  useGetAccountQuery();
  usePendingEndRetry();

  useEffect(() => {
    if (isSessionOpen) {
      return;
    }

    if (isAccountDeleted) {
      dispatch(signedOut());
      showToast(t('account:settings.accountDeleted'));
    } else if (isTokenRejected) {
      dispatch(signedOut());
      showToast(t('errors:api.unauthorized'), 'warning');
    }
  }, [dispatch, isAccountDeleted, isSessionOpen, isTokenRejected, t]);

  return null;
}
