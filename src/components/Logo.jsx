import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const VIEW_BOX_WIDTH = 140;
const VIEW_BOX_HEIGHT = 46;

/** The mark, colored for the header background. */
export function Logo({ width = VIEW_BOX_WIDTH }) {
  const { accent, onHeader } = useTheme().theme.colors;

  return (
    <View aria-hidden>
      <Svg
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        width={width}
      >
        <Circle cx={22.5} cy={23} fill="none" r={20} stroke={accent} strokeWidth={5} />
        <Circle cx={57.5} cy={23} fill={accent} opacity={0.5} r={3.2} />
        <Circle cx={70} cy={23} fill={accent} opacity={0.75} r={4.1} />
        <Circle cx={83.5} cy={23} fill={accent} r={5} />
        <Circle cx={117.5} cy={23} fill={onHeader} r={22.5} />
      </Svg>
    </View>
  );
}
