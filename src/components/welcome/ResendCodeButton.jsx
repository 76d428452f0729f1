import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorNotice } from '@/components/account/RequestErrorNotice';
import { Button } from '@/components/Button';
import { useRemainingSeconds } from '@/hooks/useRemainingTime';
import { formatDuration } from '@/i18n/format';
import { useLanguage } from '@/i18n/useLanguage';
import { useRequestSignInCodeMutation } from '@/store/api/authApi';
import { showToast } from '@/toast/showToast';

const RESEND_DELAY_MS = 30000;

export function ResendCodeButton({ email, onCodeSent }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [requestSignInCode, { error, isLoading }] = useRequestSignInCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(sentAtMs + RESEND_DELAY_MS);

  async function resendCode() {
    const result = await requestSignInCode({ email, locale: language.code });

    if (!result.error) {
      setSentAtMs(Date.now());
      showToast(t('account:welcome.codeResent'));
      onCodeSent();
    }
  }

  return (
    <>
      {error && <RequestErrorNotice error={error} onRetry={resendCode} />}
      <Button
        isCompact
        isDisabled={remainingSeconds > 0}
        isLoading={isLoading}
        title={
          remainingSeconds > 0
            ? t('account:welcome.resendCountdown', { time: formatDuration(remainingSeconds * 1000) })
            : t('account:welcome.resend')
        }
        variant="clear"
        onPress={resendCode}
      />
    </>
  );
}
