import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme';
import { Toggle } from './Toggle';

interface CheckRowProps extends Pick<
  ListRowProps,
  'title' | 'titleLang' | 'subtitle' | 'subtitleLang' | 'trailing'
> {
  type?: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function CheckRow({ type = 'checkbox', isChecked, onPress, ...rowProps }: CheckRowProps) {
  const { colors } = useTheme();
  return (
    <Toggle
      role={type}
      isChecked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [{ outlineOffset: -2 }, pressed && { backgroundColor: colors.pressed }]}
    >
      <ListRow {...rowProps} leading={<CheckMark type={type} isChecked={isChecked} />} />
    </Toggle>
  );
}
