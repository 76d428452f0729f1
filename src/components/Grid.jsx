import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Spacing } from '@/theme/layout';

/** Puts `children` in as many equal columns as fit. `minColumnWidth` is multiplied by the font scale. */
export function Grid({ minColumnWidth, style, children, ...props }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.grid, style]} {...props}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
