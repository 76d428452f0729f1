import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestErrorNotice } from '@/components/account/RequestErrorNotice';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Grid } from '@/components/Grid';
import { DISPLAY_NAME_MAX_LENGTH, displayNameSchema } from '@/forms/accountSchemas';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useUpdateAccountMutation } from '@/store/api/accountApi';
import { Spacing } from '@/theme/layout';
import { showToast } from '@/toast/showToast';

export function DisplayNameForm({ displayName, onClose }) {
  const { t } = useTranslation();
  const [updateAccount, { error, isLoading }] = useUpdateAccountMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName: displayName ?? '' },
    mode: 'onChange',
    resolver: zodResolver(displayNameSchema),
  });

  useDiscardConfirmation(formState.isDirty);

  const submitForm = handleSubmit(async (changes) => {
    const result = await updateAccount(changes);

    if (!result.error) {
      showToast(t('account:settings.displayNameSaved'));
      onClose();
    }
  });

  return (
    <View style={styles.form}>
      <FormTextField
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        control={control}
        enterKeyHint="done"
        errorValues={{ maxLength: DISPLAY_NAME_MAX_LENGTH }}
        hint={t('account:settings.displayNameHint')}
        label={t('account:settings.displayName')}
        name="displayName"
        onSubmitEditing={submitForm}
      />
      {error && <RequestErrorNotice error={error} />}
      <Grid minColumnWidth={120}>
        <Button isCompact title={t('common:cancel')} variant="outline" onPress={onClose} />
        <SubmitButton isCompact error={error} isLoading={isLoading} title={t('common:save')} onPress={submitForm} />
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md },
});
