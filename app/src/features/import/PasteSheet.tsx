import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

const FIELD_HEIGHT = 180;

interface PasteSheetProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function PasteSheet({ text, onChangeText, onSubmit, onClose }: PasteSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('import.paste')} onClose={onClose}>
      <TextField
        label={t('import.pasteLabel')}
        hint={t('import.pasteHint')}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        style={{ height: FIELD_HEIGHT }}
        value={text}
        onChangeText={onChangeText}
      />
      <Button label={t('import.preview')} isDisabled={text.trim() === ''} onPress={onSubmit} />
    </Sheet>
  );
}
