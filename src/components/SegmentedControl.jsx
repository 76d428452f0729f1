import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { SlidingView } from './SlidingView';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `options` are `{value, label, accessibilityLabel?}`. The label sits above the control, or with `isInline` beside it
 * where both fit.
 */
export function SegmentedControl({ label, options, value, isInline, onChange }) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View style={[styles.container, isInline && styles.inlineContainer]}>
      <Text variant="label">{label}</Text>
      <View style={[styles.track, isInline && styles.inlineTrack]}>
        <View aria-label={label} role="radiogroup" style={styles.segments}>
          <SlidingView
            offsetPercent={100 * selectedIndex}
            style={[styles.thumb, { width: `${100 / options.length}%` }]}
          />
          {options.map((option) => (
            <Touchable
              key={option.value}
              aria-checked={option.value === value}
              aria-label={option.accessibilityLabel}
              role="radio"
              style={styles.segment}
              onPress={() => onChange(option.value)}
            >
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
  inlineTrack: { flexBasis: 220, flexGrow: 1 },
  segments: { flexDirection: 'row' },
  thumb: {
    backgroundColor: theme.colors.primary,
    borderRadius: Radius.hero - Spacing.xs,
    bottom: Spacing.xs,
    position: 'absolute',
    top: Spacing.xs,
  },
  segment: {
    borderRadius: Radius.hero,
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: Spacing.xs,
    paddingVertical: Spacing.sm,
  },
}));
