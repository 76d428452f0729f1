import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ProgressRing';
import { Counter } from '@/components/session/Counter';
import { ProgressBar } from '@/components/session/ProgressBar';
import { useSessionCounters } from '@/hooks/useSessionCounters';
import { formatDuration } from '@/i18n/format';
import { INTER_SET_DELAY_MS } from '@/stimulation/settings';
import { Spacing } from '@/theme/layout';

const MINUTE_MS = 60000;
const DEFAULT_RING_SIZE = 136;

function describeSet(t, { passCount, setElapsedMs, setPassLimit, setProgress }) {
  const isCountingToLimit = setPassLimit !== null && setProgress < 1;
  const detail = isCountingToLimit
    ? t('session:counters.passOfLimit', { pass: passCount, limit: setPassLimit })
    : t('session:passCount', { count: passCount });

  return {
    label: t('session:counters.setTime'),
    value: formatDuration(setElapsedMs),
    detail,
    // A set without a limit fills the ring once a minute.
    progress: setProgress ?? (setElapsedMs / MINUTE_MS) % 1,
  };
}

function describeInterSetDelay(t, { delayRemainingMs }, isCompact) {
  const label = t('session:counters.nextSetIn');
  const value = Math.ceil(delayRemainingMs / 1000);
  const progress = delayRemainingMs / INTER_SET_DELAY_MS;

  // In a compact column the label could wrap, which would move the controls.
  return isCompact ? { detail: `${label} ${value}`, progress } : { label, progress, value };
}

/** The three counters, in the header's colors. This is the only component that re-renders on a tick. */
export function SessionCounters({ session, isCompact, ringSize = DEFAULT_RING_SIZE }) {
  const { t } = useTranslation();
  const counters = useSessionCounters(session);

  const { detail, progress, ...set } = {
    ...describeSet(t, counters),
    ...(counters.delayRemainingMs > 0 && describeInterSetDelay(t, counters, isCompact)),
  };
  const isLarge = ringSize > DEFAULT_RING_SIZE;
  const captionVariant = isLarge ? 'body' : 'small';
  const columnProps = { captionVariant, style: styles.column, valueVariant: isLarge ? 'display' : 'heading' };

  return (
    <View style={[styles.counters, isLarge && styles.largeCounters]}>
      <View style={[styles.row, !isCompact && styles.ringRow]}>
        <Counter {...columnProps} label={t('session:counters.setCount')} testID="set-count" value={counters.setCount} />
        {isCompact ? (
          <Counter {...columnProps} {...set} testID="set-time" />
        ) : (
          <ProgressRing progress={progress} size={ringSize} strokeWidth={isLarge ? 12 : 7}>
            <Counter
              {...set}
              isLabelFirst
              captionVariant={captionVariant}
              detail={detail}
              style={styles.ringContent}
              testID="set-time"
              valueStyle={{ fontSize: ringSize / 4, lineHeight: Math.round(ringSize * 0.3) }}
              valueVariant="display"
            />
          </ProgressRing>
        )}
        <Counter
          {...columnProps}
          label={t('session:counters.sessionTime')}
          testID="session-time"
          value={formatDuration(counters.sessionElapsedMs)}
        />
      </View>
      {isCompact && <ProgressBar label={detail} progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { alignSelf: 'center', gap: Spacing.xs, maxWidth: 760, paddingHorizontal: Spacing.sm, width: '100%' },
  largeCounters: { paddingVertical: Spacing.md },
  row: { flexDirection: 'row', gap: Spacing.xs },
  ringRow: { alignItems: 'center' },
  column: { flex: 1 },
  ringContent: { maxWidth: '76%' },
});
