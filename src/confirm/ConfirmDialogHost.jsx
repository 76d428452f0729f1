import { makeStyles } from '@rneui/themed';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { FORM_MAX_WIDTH, Radius, Spacing } from '@/theme/layout';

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
      <View style={styles.dialog}>
        {/* Only the text scrolls, so that both answers stay visible. tabIndex lets a keyboard scroll it. */}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.text}
          style={styles.scrollView}
          tabIndex={0}
        >
          <Text role="heading" variant="heading">
            {request.title}
          </Text>
          {!!request.message && <Text color="textSecondary">{request.message}</Text>}
        </ScrollView>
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
  scrollView: { borderRadius: Radius.control, flexGrow: 0 },
  text: { gap: Spacing.sm, padding: Spacing.xs },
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
