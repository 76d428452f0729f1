import { mdiQrcode } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { InviteCard } from '@/components/online/InviteCard';
import { Sheet } from '@/components/Sheet';

/** The hero's button that shows the invite card in a sheet, once a client has joined. */
export function JoinDetailsButton({ details, replacement, isCompact, isDisabled }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const label = t('online:invite.joinDetails');
  const buttonProps = { icon: mdiQrcode, isDisabled, label, onPress: () => setIsOpen(true) };

  return (
    <>
      {isCompact ? <IconButton {...buttonProps} color="onHeader" /> : <Chip {...buttonProps} variant="onHeader" />}
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <InviteCard details={details} replacement={replacement} />
      </Sheet>
    </>
  );
}
