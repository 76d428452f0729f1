import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { makeStyles } from '@rneui/themed';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { BrandHero } from '@/components/client/BrandHero';
import { CredentialFields } from '@/components/client/CredentialFields';
import { JoinCodeCard } from '@/components/client/JoinCodeCard';
import { JoinErrorNotice } from '@/components/client/JoinErrorNotice';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { isRetryableError } from '@/errors/isRetryableError';
import { joinSchema } from '@/forms/joinSchema';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAdapters } from '@/services/AdaptersContext';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';
import { parseJoinCode } from '@/utils/joinLink';

const FORM_OPTIONS = { defaultValues: { username: '', password: '' }, resolver: standardSchemaResolver(joinSchema) };

export function JoinScreen({
  joinCode,
  error,
  isJoining,
  footer,
  onBack,
  onErrorChange,
  onJoin,
  onJoinCodeChange,
  onLanguageChange,
}) {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const isOffline = useIsOffline();
  const form = useForm(FORM_OPTIONS);
  const styles = useStyles();
  const submit = joinCode ? () => onJoin({ joinCode }) : form.handleSubmit((credentials) => onJoin(credentials));
  const submitTitle = isRetryableError(error) ? t('common:retry') : t('client:join.submit');
  const clearError = () => onErrorChange(null);

  function changeJoinCode(newJoinCode) {
    clearError();
    onJoinCodeChange(newJoinCode);
  }

  async function pasteLink() {
    try {
      const pastedJoinCode = parseJoinCode(await clipboard.getText());

      onJoinCodeChange(pastedJoinCode);
      onErrorChange(pastedJoinCode ? null : { errorCode: 'link_not_found' });
    } catch {
      onErrorChange({ errorCode: 'clipboard_unavailable' });
    }
  }

  const hero = (
    <BrandHero
      subtitle={joinCode ? t('client:join.linkSubtitle') : t('client:join.subtitle')}
      title={t('client:join.title')}
      onBack={onBack}
      onLanguageChange={onLanguageChange}
    />
  );

  return (
    <Screen contentStyle={styles.content} hero={hero}>
      {isOffline && <OfflineBanner message={t('client:join.errors.offline')} />}
      {joinCode ? (
        <JoinCodeCard joinCode={joinCode} />
      ) : (
        <CredentialFields form={form} onJoinCode={changeJoinCode} onSubmit={submit} onUsernameChange={clearError} />
      )}
      {error && <JoinErrorNotice error={error} isLink={!!joinCode} onLockoutEnd={clearError} />}
      <Button
        isDisabled={error?.errorCode === 'join_locked'}
        isLoading={isJoining}
        title={isJoining ? t('client:viewer.connecting') : submitTitle}
        onPress={submit}
      />
      {joinCode ? (
        <Button
          isDisabled={isJoining}
          title={t('client:join.useCredentials')}
          variant="clear"
          onPress={() => changeJoinCode(null)}
        />
      ) : (
        <Button
          icon={IconName.linkVariant}
          isDisabled={isJoining}
          title={t('client:join.pasteLink')}
          variant="outline"
          onPress={pasteLink}
        />
      )}
      <Notice icon={IconName.headphones} message={t('client:join.headphonesAdvice')} />
      {footer}
    </Screen>
  );
}

const useStyles = makeStyles({ content: { paddingTop: Spacing.xl } });
