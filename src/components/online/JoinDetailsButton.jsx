import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { InviteCard } from '@/components/online/InviteCard';
import { Sheet } from '@/components/Sheet';
import { IconName } from '@/theme/icons';

/** The hero's chip that shows the invite card in a sheet, once a client has joined. */
export function JoinDetailsButton({ details, replacement, ...chipProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('online:invite.joinDetails');

  return (
    <>
      <Chip {...chipProps} icon={IconName.qrcode} label={label} variant="onHeader" onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <InviteCard details={details} replacement={replacement} />
      </Sheet>
    </>
  );
}
