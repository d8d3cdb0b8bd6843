import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { StartOptions } from './StartOptions';

export function NewWordbookScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('wordbook.new')}>
      <Text color="muted">{t('start.question')}</Text>
      <StartOptions />
    </Screen>
  );
}
