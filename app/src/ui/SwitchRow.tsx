import { Platform, Pressable, Switch } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: colors.accent, false: colors.inputBorder }}
      thumbColor="#FFFFFF"
      {...Platform.select({ web: { activeThumbColor: '#FFFFFF', style: { height: 26 } } })}
    />
  );
  // The row enlarges the touch target; the switch itself is the accessible control.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow {...rowProps} trailing={control} />
    </Pressable>
  );
}
