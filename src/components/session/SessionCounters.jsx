import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ProgressRing';
import { Counter } from '@/components/session/Counter';
import { useSessionCounters } from '@/hooks/useSessionCounters';
import { formatDuration } from '@/i18n/format';
import { INTER_SET_DELAY_MS } from '@/stimulation/settings';
import { Spacing } from '@/theme/layout';

const RING_SIZE = 144;
const LARGE_RING_SIZE = 232;

function describeSet(t, { delayRemainingMs, passCount, setElapsedMs, setPassLimit, setProgress }) {
  const isCountingToLimit = setPassLimit !== null && setProgress < 1;
  const detail = isCountingToLimit
    ? t('session:counters.passOfLimit', { pass: passCount, limit: setPassLimit })
    : t('session:passCount', { count: passCount });

  if (delayRemainingMs > 0) {
    return {
      label: t('session:counters.nextSetIn'),
      value: Math.ceil(delayRemainingMs / 1000),
      detail,
      progress: delayRemainingMs / INTER_SET_DELAY_MS,
    };
  }

  return { label: t('session:counters.setTime'), value: formatDuration(setElapsedMs), detail, progress: setProgress };
}

/** The three counters, in the header's colors. This is the only component that re-renders on a tick. */
export function SessionCounters({ session, isCompact, isLarge }) {
  const { t } = useTranslation();
  const counters = useSessionCounters(session);

  const { progress, ...set } = describeSet(t, counters);
  const captionVariant = isLarge ? 'body' : 'small';
  const setProps = { ...set, captionVariant, testID: 'set-time' };
  const sideProps = {
    captionVariant,
    style: [styles.side, isCompact && styles.compactSide],
    valueVariant: isLarge ? 'display' : 'heading',
  };

  return (
    <View style={[styles.row, !isCompact && styles.ringRow, isLarge && styles.largeRow]}>
      <Counter {...sideProps} label={t('session:counters.setCount')} testID="set-count" value={counters.setCount} />
      {isCompact ? (
        <Counter {...setProps} style={styles.compactSet} valueVariant="title" />
      ) : (
        <ProgressRing progress={progress} size={isLarge ? LARGE_RING_SIZE : RING_SIZE} strokeWidth={isLarge ? 10 : 7}>
          <Counter
            {...setProps}
            isLabelFirst
            style={styles.ringContent}
            valueStyle={isLarge && styles.largeValue}
            valueVariant="display"
          />
        </ProgressRing>
      )}
      <Counter
        {...sideProps}
        label={t('session:counters.sessionTime')}
        testID="session-time"
        value={formatDuration(counters.sessionElapsedMs)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: Spacing.xs,
    maxWidth: 680,
    paddingHorizontal: Spacing.sm,
    width: '100%',
  },
  ringRow: { alignItems: 'center' },
  largeRow: { paddingVertical: Spacing.sm },
  side: { flex: 1 },
  compactSide: { paddingTop: 6 },
  compactSet: { flex: 1.2 },
  ringContent: { maxWidth: '76%' },
  largeValue: { fontSize: 60, lineHeight: 72 },
});
