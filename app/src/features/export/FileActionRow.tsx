import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';

interface FileActionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  runAction: () => Promise<void>;
  onError: (error: Error) => void;
}

/** A row that shows a spinner, and ignores presses, while its action runs. */
export function FileActionRow({ runAction, onError, ...rowProps }: FileActionRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate, isPending } = useMutation({ mutationFn: runAction, onError });
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;
  return (
    <ListRow {...rowProps} trailing={isPending ? spinner : null} onPress={() => isPending || mutate()} />
  );
}
