import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { sizes, spacing, useTheme, type ColorName } from './theme';
import { useIsCompact } from './useIsCompact';

const variants = {
  primary: { foreground: 'onAccent', background: 'accent', border: 'accent' },
  danger: { foreground: 'onAccent', background: 'danger', border: 'danger' },
  secondary: { foreground: 'accent', background: 'panel', border: 'border' },
  plain: { foreground: 'accent', background: null, border: null },
} as const satisfies Record<string, Record<string, ColorName | null>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: keyof typeof variants;
  icon?: IconComponent;
  /** Replaces `label` for screen readers where the label alone is ambiguous. It must contain the label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isDisabled,
  isLoading,
  style,
  onPress,
  onLongPress,
}: ButtonProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { foreground, background, border } = variants[variant];
  const variantStyle = {
    minHeight: foreground === 'onAccent' ? sizes.primaryButton : sizes.touchTarget,
    backgroundColor: background ? colors[background] : 'transparent',
    borderColor: border ? colors[border] : 'transparent',
  };
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.button,
        variantStyle,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !isCompact && <Icon icon={icon} color={foreground} size={20} />
      )}
      <Text isBold color={foreground} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
    borderWidth: 1,
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
