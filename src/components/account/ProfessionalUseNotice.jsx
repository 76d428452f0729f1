import { mdiShieldAccountOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

export function ProfessionalUseNotice() {
  const { t } = useTranslation();

  return <Notice icon={mdiShieldAccountOutline} message={t('common:professionalUseNotice')} />;
}
