import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { useEntitlement } from '@/hooks/useEntitlement';

import { describeStatus } from './describeEntitlement';

export function EntitlementChip() {
  const { t } = useTranslation();
  const { icon, label } = describeStatus(t, useEntitlement());

  return <Chip icon={icon} label={label} variant="onHeader" />;
}
