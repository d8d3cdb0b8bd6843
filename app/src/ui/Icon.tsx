import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme, type ColorName } from './theme';

const MAX_ICON_SCALE = 1.5;

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  /** Mirrors an arrow or chevron in a right-to-left interface. */
  isDirectional?: boolean;
}

/** Decorative: the control around it carries the label. Grows with the text size. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 22, isDirectional }: IconProps) {
  const { colors, textScale, isRightToLeft } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden style={isDirectional && isRightToLeft && { transform: [{ scaleX: -1 }] }}>
      <Glyph color={colors[color]} size={size * Math.min(textScale * fontScale, MAX_ICON_SCALE)} />
    </View>
  );
});
