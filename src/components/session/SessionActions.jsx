import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { ROUTES } from '@/navigation/routes';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

/** Save as preset, and with `onSoundCheck` the sound check. Both would hide Stop, so a run disables them. */
export function SessionActions({ session, onSoundCheck }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRunInProgress, settings } = useSessionSnapshot(session);

  const buttonProps = { isCompact: true, isDisabled: isRunInProgress, style: styles.button, variant: 'outline' };

  return (
    <View style={styles.row}>
      {onSoundCheck && (
        <Button
          {...buttonProps}
          icon={IconName.earHearing}
          title={t('session:soundCheck.title')}
          onPress={onSoundCheck}
        />
      )}
      <Button
        {...buttonProps}
        icon={IconName.bookmarkPlusOutline}
        title={t('session:saveAsPreset')}
        onPress={() => navigation.navigate(ROUTES.PRESET_EDITOR, { settings })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
