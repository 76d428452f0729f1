import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getApiErrorMessage } from '@/errors/getApiErrorMessage';

/** Shows a failed request's `ApiError`, with Retry if repeating the same request can succeed. */
export function RequestErrorNotice({ error, children, onRetry }) {
  const { t } = useTranslation();
  const isRetryable = error.status === null || error.status >= 500;

  return (
    <Notice message={getApiErrorMessage(t, error)} variant="danger">
      {isRetryable && <Button isCompact title={t('common:retry')} variant="outline" onPress={onRetry} />}
      {children}
    </Notice>
  );
}
