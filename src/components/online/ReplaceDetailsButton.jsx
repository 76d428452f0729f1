import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestErrorNotice } from '@/components/account/RequestErrorNotice';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

/** New join details. It asks in place, because iOS cannot show a dialog above the sheet that may contain it. */
export function ReplaceDetailsButton({ replacement: { error, isLoading, replaceDetails } }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmReplacement = () => {
    setIsConfirming(false);
    replaceDetails();
  };

  if (isConfirming) {
    return (
      <Notice message={t('online:invite.replaceWarning')} variant="warning">
        <View style={styles.choices}>
          <Button isCompact title={t('common:cancel')} variant="clear" onPress={() => setIsConfirming(false)} />
          <Button isCompact title={t('online:invite.replaceConfirm')} variant="danger" onPress={confirmReplacement} />
        </View>
      </Notice>
    );
  }

  return (
    <>
      {!!error && <RequestErrorNotice error={error} />}
      <Button
        isCompact
        icon={IconName.refresh}
        isLoading={isLoading}
        style={styles.button}
        title={t('online:invite.replace')}
        variant="clear"
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm, justifyContent: 'flex-end' },
  button: { marginBottom: -Spacing.sm, marginTop: -Spacing.xs },
});
