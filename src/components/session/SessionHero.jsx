import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { PresetPicker } from '@/components/presets/PresetPicker';
import { SessionCounters } from '@/components/session/SessionCounters';
import { StatusChip } from '@/components/session/StatusChip';
import { useSessionLayout } from '@/components/session/useSessionLayout';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { Spacing } from '@/theme/layout';

/** Back, End session, the counters, the status, and the preset picker after an optional `actionChip`. */
export function SessionHero({ session, title, status, actionChip, hasCounters = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRunInProgress, settings } = useSessionSnapshot(session);
  const { isCompact, isHeroNarrow, ringSize } = useSessionLayout();
  const [settingsBeforeRun, setSettingsBeforeRun] = useState(settings);

  // The preset chip grows when a setting is adjusted. During a run it must not wrap and move the controls.
  if (!isRunInProgress && settingsBeforeRun !== settings) {
    setSettingsBeforeRun(settings);
  }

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
      <View style={[styles.chips, isCompact ? styles.compactChipRow : styles.chipRow]}>
        <StatusChip status={status} />
        {/* A run disables these chips. On the smallest screens the message line needs their room. */}
        <View style={[styles.chips, isHeroNarrow && isRunInProgress && styles.hidden]}>
          {actionChip}
          <PresetPicker isDisabled={isRunInProgress} settings={settingsBeforeRun} onSelect={session.updateSettings} />
        </View>
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 0 },
  chips: {
    alignItems: 'center',
    columnGap: Spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  chipRow: { padding: Spacing.sm, paddingBottom: Spacing.md },
  compactChipRow: { paddingBottom: 6, paddingHorizontal: Spacing.sm },
  hidden: { display: 'none' },
});
