import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Spinner } from '@/components/Spinner';
import { requestConfirmation } from '@/confirm/requestConfirmation';
import { getApiErrorMessage } from '@/errors/getApiErrorMessage';
import { isRetryableError } from '@/errors/isRetryableError';
import { useDeleteAccountMutation } from '@/store/api/accountApi';
import { signOut } from '@/store/api/authApi';
import { IconName } from '@/theme/icons';

export function AccountActions({ isOffline }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [deleteAccount, { error, isLoading: isDeleting }] = useDeleteAccountMutation();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account:settings.signOutTitle'),
      message: t('account:settings.signOutMessage'),
      confirmLabel: t('account:settings.signOut'),
    });

    if (isConfirmed) {
      dispatch(signOut());
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('account:settings.deleteTitle'),
      message: t('account:settings.deleteMessage'),
      confirmLabel: t('account:settings.deleteAccount'),
      isDestructive: true,
    });

    if (isConfirmed) {
      deleteAccount();
    }
  }

  return (
    <>
      {error && (
        <Notice message={t('account:settings.deleteFailed', { reason: getApiErrorMessage(t, error) })} variant="danger">
          {isRetryableError(error) && (
            <Button isCompact title={t('common:retry')} variant="surface" onPress={() => deleteAccount()} />
          )}
        </Notice>
      )}
      <ListCard>
        <ListRow
          icon={IconName.logout}
          isDisabled={isDeleting}
          title={t('account:settings.signOut')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          isDestructive
          icon={IconName.trashCanOutline}
          isDisabled={isOffline || isDeleting}
          title={t('account:settings.deleteAccount')}
          trailing={isDeleting && <Spinner color="danger" size="small" />}
          onPress={confirmDeletion}
        />
      </ListCard>
    </>
  );
}
