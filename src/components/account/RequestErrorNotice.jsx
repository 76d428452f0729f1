import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { getApiErrorMessage } from '@/errors/getApiErrorMessage';

/** Shows a failed request's `ApiError`. */
export function RequestErrorNotice({ error, children }) {
  const { t } = useTranslation();

  return (
    <Notice message={getApiErrorMessage(t, error)} variant="danger">
      {children}
    </Notice>
  );
}
