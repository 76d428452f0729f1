import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Spacing } from '@/theme/layout';

/** The online screen while there is no session to control. Screen readers speak `announcement`. */
export function StateScreen({ announcement, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useAnnouncement(announcement);

  return (
    <Screen header={<Header title={t('online:title')} onBack={() => navigation.goBack()} />}>
      <View role="status" style={styles.content}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: Spacing.lg, justifyContent: 'center' } });
