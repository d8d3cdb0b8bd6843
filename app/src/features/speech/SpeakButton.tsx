import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { useTheme } from '../../ui/theme';
import { useSpeech, type Utterance } from './useSpeech';

export function SpeakButton({
  label,
  isInline,
  ...utterance
}: Utterance & { label?: string; isInline?: boolean }) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { speakText } = useSpeech();
  return (
    <IconButton
      icon={Volume2}
      color="accent"
      label={label ?? t('speech.readAloud')}
      style={!isInline && { backgroundColor: tints.accent }}
      onPress={() => speakText(utterance)}
    />
  );
}
