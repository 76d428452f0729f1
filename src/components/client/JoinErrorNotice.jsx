import { useTranslation } from 'react-i18next';

import { LockoutCountdown } from '@/components/client/LockoutCountdown';
import { Notice } from '@/components/Notice';
import { getApiErrorMessage } from '@/errors/getApiErrorMessage';
import { IconName } from '@/theme/icons';

const MESSAGE_KEYS = {
  clipboard_unavailable: 'client:join.errors.clipboardUnavailable',
  incomplete_link: 'client:join.errors.incompleteLink',
  join_locked: 'client:join.errors.locked',
  link_not_found: 'client:join.errors.linkNotFound',
  viewer_unavailable: 'client:join.errors.viewerUnavailable',
};

function getMessage(t, error, isLink) {
  if (isLink && error.errorCode === 'invalid_credentials') {
    return t('client:join.errors.invalidLink');
  }

  return error.errorCode in MESSAGE_KEYS ? t(MESSAGE_KEYS[error.errorCode]) : getApiErrorMessage(t, error);
}

/** `error` is an API error with `receivedAtMs`, or `{ errorCode }` for a failed paste. */
export function JoinErrorNotice({ error, isLink, onLockoutEnd }) {
  const { t } = useTranslation();
  const message = getMessage(t, error, isLink);

  if (error.errorCode !== 'join_locked') {
    return <Notice message={message} variant="danger" />;
  }

  return (
    <Notice icon={IconName.lockClock} message={message} variant="warning">
      <LockoutCountdown endsAtMs={error.receivedAtMs + error.retryAfterSeconds * 1000} onEnd={onLockoutEnd} />
    </Notice>
  );
}
