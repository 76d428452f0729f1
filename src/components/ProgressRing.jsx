import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

/** The hero's decorative ring around `children`. `progress` is 0 to 1, or null for an empty ring. */
export function ProgressRing({ progress, size = 136, strokeWidth = 7, children }) {
  const { theme } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, fill: 'none', r: radius, strokeWidth };

  return (
    <View style={[styles.container, { height: size, width: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg height={size} width={size}>
          <Circle {...circleProps} stroke={theme.colors.headerTint} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={theme.colors.accent}
              strokeDasharray={[progress * circumference, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
});
