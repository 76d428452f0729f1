import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { formatDuration } from '@/i18n/format';

const SECOND_MS = 1000;

/** `endsAtMs` is on the wall clock, which unlike performance.now() keeps running while the device sleeps. */
export function LockoutCountdown({ endsAtMs, onEnd }) {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = Math.ceil((endsAtMs - nowMs) / SECOND_MS);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), SECOND_MS);

    return () => clearInterval(interval);
  }, []);

  useEffect(() => {
    if (remainingSeconds <= 0) {
      onEnd();
    }
  }, [onEnd, remainingSeconds]);

  return (
    <Text isCentered isTabular color="warning" role="timer" variant="label">
      {t('client:join.lockoutCountdown', { time: formatDuration(remainingSeconds * SECOND_MS) })}
    </Text>
  );
}
