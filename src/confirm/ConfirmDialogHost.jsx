import { makeStyles } from '@rneui/themed';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Overlay } from '@/components/Overlay';
import { DialogText } from '@/confirm/DialogText';
import { acceptConfirmation, cancelConfirmation, confirmationStore } from '@/confirm/requestConfirmation';
import { FORM_MAX_WIDTH, Radius, Spacing } from '@/theme/layout';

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
      <View style={styles.dialog}>
        <DialogText message={request.message} title={request.title} />
        <View style={styles.actions}>
          <Button
            style={styles.button}
            title={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'solid'}
            onPress={acceptConfirmation}
          />
          <Button
            style={styles.button}
            title={request.cancelLabel ?? t('common:cancel')}
            variant="outline"
            onPress={cancelConfirmation}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((theme) => ({
  dialog: {
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.divider,
    borderRadius: Radius.hero,
    borderWidth: 1,
    flexShrink: 1,
    marginBottom: Spacing.xl,
    maxWidth: FORM_MAX_WIDTH,
    padding: Spacing.lg,
    width: '88%',
  },
  // The buttons share a row in landscape and on a tablet.
  actions: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    gap: Spacing.sm,
    margin: Spacing.xs,
    marginTop: Spacing.lg,
  },
  button: { flexBasis: 200, flexGrow: 1 },
}));
