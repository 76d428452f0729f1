import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequestErrorNotice } from '@/components/account/RequestErrorNotice';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { emailSchema } from '@/forms/accountSchemas';
import { useLanguage } from '@/i18n/useLanguage';
import { useRequestSignInCodeMutation } from '@/store/api/authApi';

// After these errors, a valid code can be in the inbox all the same.
const CODE_POSSIBLY_SENT_ERROR_CODES = ['rate_limited', 'timeout'];

export function EmailForm({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [requestSignInCode, { error, isLoading, originalArgs }] = useRequestSignInCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailSchema),
  });

  const submitForm = handleSubmit(async ({ email }) => {
    const result = await requestSignInCode({ email, locale: language.code });

    if (!result.error) {
      onCodeSent(email);
    } else if (result.error.errorCode === 'validation_error') {
      setError('email', { message: 'account:welcome.emailInvalid' });
    }
  });

  return (
    <>
      <FormTextField
        isLtr
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        control={control}
        enterKeyHint="send"
        inputMode="email"
        label={t('account:welcome.email')}
        name="email"
        placeholder={t('account:welcome.emailPlaceholder')}
        onSubmitEditing={isLoading ? undefined : submitForm}
      />
      {error && error.errorCode !== 'validation_error' && (
        <RequestErrorNotice error={error}>
          {CODE_POSSIBLY_SENT_ERROR_CODES.includes(error.errorCode) && (
            <Button
              isCompact
              title={t('account:welcome.enterExistingCode')}
              variant="surface"
              onPress={() => onCodeSent(originalArgs.email)}
            />
          )}
        </RequestErrorNotice>
      )}
      <SubmitButton error={error} isLoading={isLoading} title={t('account:welcome.sendCode')} onPress={submitForm} />
    </>
  );
}
