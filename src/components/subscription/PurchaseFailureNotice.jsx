import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { getApiErrorMessage } from '@/errors/getApiErrorMessage';
import { IconName } from '@/theme/icons';

const NOTICES_BY_CODE = {
  cancelled: { messageKey: 'paywall:notices.cancelled', variant: 'info' },
  failed: { messageKey: 'paywall:notices.failed', variant: 'danger' },
  nothingToRestore: { messageKey: 'paywall:notices.nothingToRestore', variant: 'info' },
  pending: { messageKey: 'paywall:notices.pendingApproval', variant: 'info', icon: IconName.clockOutline },
  unavailable: { messageKey: 'errors:api.storeUnavailable', variant: 'danger' },
};

export function PurchaseFailureNotice({ failure }) {
  const { t } = useTranslation();
  const notice = NOTICES_BY_CODE[failure.code];

  if (!notice) {
    return <Notice message={getApiErrorMessage(t, failure)} variant="danger" />;
  }

  return <Notice isAnnounced icon={notice.icon} message={t(notice.messageKey)} variant={notice.variant} />;
}
