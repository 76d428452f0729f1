import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestErrorNotice } from '@/components/account/RequestErrorNotice';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Text } from '@/components/Text';
import { useRemainingSeconds } from '@/hooks/useRemainingTime';
import { formatDuration } from '@/i18n/format';
import { useLanguage } from '@/i18n/useLanguage';
import { useRequestSignInCodeMutation } from '@/store/api/authApi';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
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

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text isCentered isTabular color="textSecondary" variant="caption">
          {t('account:welcome.resendCountdown', { time: formatDuration(remainingSeconds * 1000) })}
        </Text>
      </View>
    );
  }

  return (
    <>
      {error && <RequestErrorNotice error={error} />}
      <SubmitButton
        isCompact
        error={error}
        isLoading={isLoading}
        title={t('account:welcome.resend')}
        variant="clear"
        onPress={resendCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the button that replaces it.
  countdown: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
