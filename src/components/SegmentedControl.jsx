import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';

import { SlidingView } from '@/components/SlidingView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

const INLINE_TRACK_MIN_WIDTH = 220;

/**
 * `options` are `{value, label, accessibilityLabel?}`. The label sits above the control, or with `isInline` beside it
 * where both fit. With large text, equal segments would break words, so each takes its own width and the row wraps.
 */
export function SegmentedControl({ label, options, value, isInline, onChange }) {
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const isLargeText = fontScale > 1;
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View style={[styles.container, isInline && styles.inlineContainer]}>
      <Text variant="label">{label}</Text>
      <View
        style={[
          styles.track,
          isInline && { flexBasis: INLINE_TRACK_MIN_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 },
        ]}
      >
        <View aria-label={label} role="radiogroup" style={styles.segments}>
          {!isLargeText && (
            <SlidingView
              offsetPercent={100 * selectedIndex}
              style={[styles.thumb, { width: `${100 / options.length}%` }]}
            />
          )}
          {options.map((option) => (
            <Touchable
              key={option.value}
              aria-checked={option.value === value}
              aria-label={option.accessibilityLabel}
              role="radio"
              style={[styles.segment, isLargeText ? styles.contentSizedSegment : styles.equalSegment]}
              onPress={() => onChange(option.value)}
            >
              {isLargeText && option.value === value && <View style={[styles.thumb, styles.fixedThumb]} />}
              <Text isCentered color={option.value === value ? 'onPrimary' : 'text'} variant="bodyStrong">
                {option.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  container: { columnGap: Spacing.xl, rowGap: Spacing.sm },
  inlineContainer: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  track: { backgroundColor: theme.colors.background, borderRadius: Radius.hero, paddingHorizontal: Spacing.xs },
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  thumb: {
    backgroundColor: theme.colors.primary,
    borderRadius: Radius.hero - Spacing.xs,
    bottom: Spacing.xs,
    position: 'absolute',
    top: Spacing.xs,
  },
  fixedThumb: { end: 0, start: 0 },
  segment: {
    borderRadius: Radius.hero,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: Spacing.sm,
  },
  equalSegment: { flex: 1, paddingHorizontal: Spacing.xs },
  contentSizedSegment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: Spacing.sm },
}));
