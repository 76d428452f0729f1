import { requestConfirmation } from '@/confirm/requestConfirmation';

export function requestEndConfirmation(t, message) {
  return requestConfirmation({
    title: t('session:end.title'),
    message,
    confirmLabel: t('session:end.confirm'),
    isDestructive: true,
  });
}
