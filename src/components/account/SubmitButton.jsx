import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { isRetryableError } from '@/errors/isRetryableError';

/** Sends a request. Its title becomes Retry after an `error` that repeating the request can resolve. */
export function SubmitButton({ error, title, ...props }) {
  const { t } = useTranslation();

  return <Button title={isRetryableError(error) ? t('common:retry') : title} {...props} />;
}
