import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useRemainingSeconds } from '@/hooks/useRemainingTime';
import { formatDuration } from '@/i18n/format';

export function LockoutCountdown({ endsAtMs, onEnd }) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(endsAtMs);

  useEffect(() => {
    if (remainingSeconds === 0) {
      onEnd();
    }
  }, [onEnd, remainingSeconds]);

  return (
    <Text isCentered isTabular color="warning" role="timer" variant="label">
      {t('client:join.lockoutCountdown', { time: formatDuration(remainingSeconds * 1000) })}
    </Text>
  );
}
