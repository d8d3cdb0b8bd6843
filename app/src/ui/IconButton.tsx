import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { sizes, useTheme, type ColorName } from './theme';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDirectional?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ label, onPress, isDisabled, style, ...iconProps }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.pressed, opacity: 0.7 },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon {...iconProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
