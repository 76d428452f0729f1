import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useRemainingMinutes } from '@/hooks/useRemainingTime';

/**
 * A warning that counts the minutes until `endsAtMs` on `clock`, from `maxMinutes` on. Screen readers announce it once,
 * not every minute.
 */
export function CountdownNotice({ icon, messageKey, endsAtMs, clock, maxMinutes = Infinity }) {
  const { t } = useTranslation();
  const minutes = Math.max(1, useRemainingMinutes(endsAtMs, clock));
  const [announcedMinutes] = useState(Math.min(minutes, maxMinutes));

  if (minutes > maxMinutes) {
    return null;
  }

  return (
    <Notice
      icon={icon}
      isAnnounced={minutes === announcedMinutes}
      message={t(messageKey, { count: minutes })}
      variant="warning"
    />
  );
}
