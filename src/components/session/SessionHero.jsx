import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { SessionChips } from '@/components/session/SessionChips';
import { SessionCounters } from '@/components/session/SessionCounters';
import { useSessionLayout } from '@/components/session/useSessionLayout';

/** Back, End session, the counters and the chips. */
export function SessionHero({ session, title, hasCounters = true, ...chipsProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact, ringSize } = useSessionLayout();
  const leaveScreen = () => navigation.goBack();

  const endButton = (
    <Button
      isCompact
      aria-label={t('session:end.confirm')}
      color="onHeader"
      title={t('session:end.action')}
      variant="clear"
      onPress={leaveScreen}
    />
  );

  return (
    <Header action={endButton} style={styles.header} title={title} onBack={leaveScreen}>
      {hasCounters && <SessionCounters isCompact={isCompact} ringSize={ringSize} session={session} />}
      <SessionChips {...chipsProps} session={session} />
    </Header>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: 0 } });
