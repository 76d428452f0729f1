import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestErrorNotice } from '@/components/account/RequestErrorNotice';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Text } from '@/components/Text';
import { ResendCodeButton } from '@/components/welcome/ResendCodeButton';
import { extractSignInCode, SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@/forms/accountSchemas';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useVerifySignInCodeMutation } from '@/store/api/authApi';
import { Spacing } from '@/theme/layout';

const CODE_PLACEHOLDER = '–'.repeat(SIGN_IN_CODE_LENGTH);

export function CodeForm({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const [verifySignInCode, { error, isLoading, isSuccess }] = useVerifySignInCodeMutation();
  const { clearErrors, control, getValues, handleSubmit, setError, setValue } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(signInCodeSchema),
  });
  const isFocused = useIsFocused();
  const isSigningIn = isLoading || isSuccess;
  const instructions = t('account:welcome.codeSent', { email });

  useAnnouncement(instructions);
  useHardwareBack(onChangeEmail, { isEnabled: isFocused });

  const submitForm = handleSubmit(async ({ code }) => {
    if (isSigningIn) {
      return;
    }

    const result = await verifySignInCode({ email, code });

    if (result.error?.errorCode === 'invalid_code') {
      setError('code', { message: 'errors:api.invalidCode' });
    }
  });

  function handleChangeText(text) {
    const code = extractSignInCode(text);

    // A code allows five attempts, so a key that changes no digit must not submit it again.
    if (code === getValues('code')) {
      return;
    }

    setValue('code', code);
    clearErrors();

    if (code.length === SIGN_IN_CODE_LENGTH) {
      submitForm();
    }
  }

  return (
    <>
      <View style={styles.group}>
        <Text role="heading" variant="heading">
          {t('account:welcome.codeTitle')}
        </Text>
        <Text color="textSecondary">{instructions}</Text>
      </View>
      <FormTextField
        autoFocus
        isLtr
        autoComplete="one-time-code"
        control={control}
        inputMode="numeric"
        inputStyle={styles.code}
        label={t('account:welcome.code')}
        name="code"
        placeholder={CODE_PLACEHOLDER}
        onChangeText={handleChangeText}
        onSubmitEditing={submitForm}
      />
      {error && error.errorCode !== 'invalid_code' && <RequestErrorNotice error={error} />}
      <View style={styles.group}>
        <SubmitButton error={error} isLoading={isSigningIn} title={t('account:welcome.signIn')} onPress={submitForm} />
        <ResendCodeButton email={email} onCodeSent={() => handleChangeText('')} />
        <Button isCompact title={t('account:welcome.changeEmail')} variant="clear" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: Spacing.sm },
  code: { fontSize: 26, fontVariant: ['tabular-nums'], letterSpacing: 8, minHeight: 60, textAlign: 'center' },
});
