import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

export function CardsIllustration() {
  const { colors, tints } = useTheme();
  const card = { x: 45, y: 30, width: 150, height: 112, rx: 14, strokeWidth: 2 };
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={240} height={176} viewBox="0 0 240 176" strokeLinecap="round" strokeLinejoin="round">
        <Rect {...card} transform="rotate(-11 120 86)" fill={tints.warning} stroke={colors.warning} />
        <Rect {...card} transform="rotate(7 120 86)" fill={tints.success} stroke={colors.success} />
        <Rect {...card} fill={colors.panel} stroke={colors.accent} />
        <Path
          d="M66 92 L82 50 L98 92 M72 78 H92 M130 68 V92"
          fill="none"
          stroke={colors.accent}
          strokeWidth={6}
        />
        <Circle cx={118} cy={80} r={12} fill="none" stroke={colors.accent} strokeWidth={6} />
        <Path d="M66 110 H160 M66 124 H128" stroke={colors.border} strokeWidth={6} />
        <Circle cx={192} cy={136} r={20} fill={colors.accent} />
        <Path d="M183 136 L190 143 L202 130" fill="none" stroke={colors.onAccent} strokeWidth={4} />
      </Svg>
    </View>
  );
}
