import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { sizes, spacing, useTheme } from './theme';
import { Toggle } from './Toggle';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChipProps {
  label: string;
  type?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, type = 'checkbox', isSelected, onPress }: ChipProps) {
  const { colors, tints } = useTheme();
  const selectionStyle = isSelected
    ? { backgroundColor: tints.accent, borderColor: colors.accent }
    : { backgroundColor: colors.panel, borderColor: colors.border };
  return (
    <Toggle
      role={type}
      isChecked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Row gap="xs" style={[styles.chip, selectionStyle]}>
        {isSelected && <Icon icon={Check} color="accent" size={16} />}
        <Text variant="caption" isBold color={isSelected ? 'accent' : 'text'}>
          {label}
        </Text>
      </Row>
    </Toggle>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} wraps style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          type="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    borderWidth: 1,
    borderRadius: 20,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  group: { columnGap: spacing.sm },
});
