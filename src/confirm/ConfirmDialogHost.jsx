import { makeStyles } from '@rneui/themed';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { Radius, Spacing } from '@/theme/layout';

import { acceptConfirmation, cancelConfirmation, confirmationStore } from './requestConfirmation';

export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const { isPending, request } = useSyncExternalStore(confirmationStore.subscribe, confirmationStore.getSnapshot);
  const styles = useStyles();

  useEffect(() => cancelConfirmation, []);

  if (!request) {
    return null;
  }

  return (
    <Overlay isVisible={isPending} label={request.title} position="center" onClose={cancelConfirmation}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content} style={styles.dialog}>
        <Text role="heading" variant="heading">
          {request.title}
        </Text>
        {!!request.message && <Text color="textSecondary">{request.message}</Text>}
        <View style={styles.actions}>
          <Button
            title={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'solid'}
            onPress={acceptConfirmation}
          />
          <Button title={request.cancelLabel ?? t('common:cancel')} variant="clear" onPress={cancelConfirmation} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles((theme) => ({
  dialog: {
    backgroundColor: theme.colors.surface,
    borderRadius: Radius.hero,
    flexGrow: 0,
    marginBottom: Spacing.xl,
    maxWidth: 400,
    width: '88%',
  },
  content: { gap: Spacing.sm, padding: Spacing.xl, paddingBottom: Spacing.md },
  actions: { gap: Spacing.xs, marginTop: Spacing.lg },
}));
