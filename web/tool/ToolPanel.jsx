import { makeStyles } from '@rneui/themed';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/Header';
import { RunControls } from '@/components/session/RunControls';
import { SessionControls } from '@/components/session/SessionControls';
import { SessionCounters } from '@/components/session/SessionCounters';
import { SoundCheckCard } from '@/components/viewer/SoundCheckCard';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { Spacing } from '@/theme/layout';

/** Counters, controls followed by `children`, and Start or Stop. In a short window the counters scroll too. */
export function ToolPanel({ session, isLandscape, children }) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const styles = useStyles();
  const columnStyle = { paddingEnd: Math.max(insets.left, insets.right, Spacing.lg), paddingStart: Spacing.lg };

  const counters = (
    <Header style={[styles.counters, isLandscape && styles.landscapeCounters]}>
      <SessionCounters isCompact={isShortWindow || !isLandscape} session={session} />
    </Header>
  );

  return (
    <>
      {!isShortWindow && counters}
      <ScrollView>
        {isShortWindow && counters}
        <View style={[styles.controls, columnStyle]}>
          <SessionControls hasLight session={session} />
          {children}
          <SoundCheckCard session={session} />
        </View>
      </ScrollView>
      <View style={[styles.footer, columnStyle, { paddingBottom: Math.max(insets.bottom, Spacing.lg) }]}>
        <RunControls session={session} />
      </View>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  counters: { paddingBottom: Spacing.md, paddingTop: Spacing.md },
  landscapeCounters: { borderBottomEndRadius: 0, borderBottomStartRadius: 0 },
  controls: { gap: Spacing.md, paddingVertical: Spacing.lg },
  footer: { borderColor: theme.colors.divider, borderTopWidth: 1 },
}));
