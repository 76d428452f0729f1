import { useTheme } from '@rneui/themed';
import { useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

// A bright core would look like a hole on the light background.
const HIGHLIGHT_OPACITIES = { dark: 0.92, light: 0.45 };

const BRIGHTNESS_FACTOR = 1.45;

// Scaling the channels keeps the saturation, which a mix with white would lose.
function brightenColor(hexColor) {
  return hexColor.replace(/\w{2}/g, (channel) =>
    Math.min(255, Math.round(parseInt(channel, 16) * BRIGHTNESS_FACTOR))
      .toString(16)
      .padStart(2, '0'),
  );
}

function Orb({ look, diameter }) {
  const { theme } = useTheme();
  const glowId = useId();
  const highlightId = useId();
  const highlightColor = theme.colors.onSwatch;
  const highlightOpacity = HIGHLIGHT_OPACITIES[look.background];

  return (
    <Svg aria-hidden height={diameter} viewBox="0 0 100 100" width={diameter}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.2} stopColor={look.background === 'dark' ? brightenColor(look.color) : look.color} />
          <Stop offset={0.5} stopColor={look.color} />
          <Stop offset={0.58} stopColor={look.color} stopOpacity={0.62} />
          <Stop offset={0.67} stopColor={look.color} stopOpacity={0.28} />
          <Stop offset={0.8} stopColor={look.color} stopOpacity={0.09} />
          <Stop offset={1} stopColor={look.color} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={highlightId}>
          <Stop offset={0} stopColor={highlightColor} stopOpacity={highlightOpacity} />
          <Stop offset={0.45} stopColor={highlightColor} stopOpacity={highlightOpacity * 0.34} />
          <Stop offset={1} stopColor={highlightColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} fill={`url(#${glowId})`} r={50} />
      <Circle cx={50} cy={50} fill={`url(#${highlightId})`} r={25} />
    </Svg>
  );
}

export function StimulusShape({ look, width, height }) {
  if (look.shape === 'orb') {
    return <Orb diameter={width} look={look} />;
  }

  return <View style={{ width, height, borderRadius: width / 2, backgroundColor: look.color }} />;
}
