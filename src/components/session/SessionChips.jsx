import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PresetPicker } from '@/components/presets/PresetPicker';
import { StatusChip } from '@/components/session/StatusChip';
import { useSessionLayout } from '@/components/session/useSessionLayout';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

/**
 * The status, the chip that `renderActionChip(chipProps)` returns, and the preset picker. A second row would move the
 * controls, so once the row has been full the buttons show only their icons.
 */
export function SessionChips({ session, status, renderActionChip }) {
  const { isRunInProgress, settings } = useSessionSnapshot(session);
  const { heroWidth, isCompact } = useSessionLayout();
  const [fullHeroWidth, setFullHeroWidth] = useState(null);
  const chipProps = { isDisabled: isRunInProgress, isLabelHidden: fullHeroWidth === heroWidth, isSingleLine: true };
  const buttonCount = renderActionChip ? 2 : 1;
  const statusMaxWidth = heroWidth - 2 * Spacing.sm - buttonCount * (TOUCH_TARGET_SIZE + Spacing.sm);

  // The row is centered, so it starts at the edge only when it is full.
  const handleLayout = ({ nativeEvent }) => {
    if (nativeEvent.layout.width > 0 && nativeEvent.layout.x < 1) {
      setFullHeroWidth(heroWidth);
    }
  };

  return (
    <View style={[styles.row, isCompact && styles.compactRow]} onLayout={handleLayout}>
      <StatusChip maxWidth={statusMaxWidth} status={status} />
      {renderActionChip?.(chipProps)}
      <PresetPicker {...chipProps} settings={settings} style={styles.presetChip} onSelect={session.updateSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: Spacing.sm,
    maxWidth: '100%',
    padding: Spacing.sm,
  },
  compactRow: { paddingBottom: 6, paddingTop: 0 },

  presetChip: { flexShrink: 1 },
});
