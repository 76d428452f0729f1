import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { describeStatus } from '@/components/subscription/describeEntitlement';
import { useEntitlement } from '@/hooks/useEntitlement';

export function EntitlementChip() {
  const { t } = useTranslation();
  const { icon, label } = describeStatus(t, useEntitlement());

  return <Chip icon={icon} label={label} variant="onHeader" />;
}
