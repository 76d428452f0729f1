import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { FORM_MAX_WIDTH, Radius, Spacing } from '@/theme/layout';

/**
 * Shows `preview` alone, or while `isOpen` as a card beside the settings in `children`. The preview is the Viewer's own
 * canvas and stays mounted, so opening the settings neither hides nor restarts a running stimulus.
 */
export function LookSettingsScreen({ isOpen, preview, pauseButton, children, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isLandscape = width > height;

  const safeAreaStyle = {
    paddingBottom: Math.max(insets.bottom, Spacing.lg),
    paddingHorizontal: Math.max(insets.left, insets.right, Spacing.lg),
  };

  return (
    <View style={styles.screen}>
      {isOpen && <Header title={t('client:look.title')} onBack={onClose} />}
      <View style={[styles.body, isOpen && [styles.openBody, safeAreaStyle], isLandscape && styles.landscapeBody]}>
        <View style={[styles.preview, isOpen && styles.previewCard]}>{preview}</View>
        {isOpen && (
          <View style={[styles.settings, isLandscape ? styles.landscapeSettings : styles.portraitSettings]}>
            <ScrollView contentContainerStyle={styles.settingsContent} style={styles.scrollView}>
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {pauseButton}
              <Button style={styles.doneButton} title={t('common:done')} onPress={onClose} />
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { backgroundColor: theme.colors.background, flex: 1 },
  body: { flex: 1 },
  openBody: { gap: Spacing.md, paddingTop: Spacing.lg },
  landscapeBody: { flexDirection: 'row' },
  preview: { flex: 1, overflow: 'hidden' },
  previewCard: { borderColor: theme.colors.controlBorder, borderRadius: Radius.card, borderWidth: 1, minHeight: 148 },
  settings: { gap: Spacing.md },
  portraitSettings: { alignSelf: 'center', flexShrink: 1, maxWidth: FORM_MAX_WIDTH, width: '100%' },
  landscapeSettings: { maxWidth: '50%', width: 358 },
  scrollView: { borderRadius: Radius.card },
  settingsContent: { gap: Spacing.md },
  actions: { flexDirection: 'row', gap: Spacing.md },
  doneButton: { flexGrow: 1 },
}));
