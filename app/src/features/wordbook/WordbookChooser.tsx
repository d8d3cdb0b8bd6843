import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { SelectSheet } from '../../ui/SelectRow';
import { formatLanguagePair } from './formatLanguagePair';
import { useWordbooks } from './useWordbooks';
import { WordbookFormSheet } from './WordbookFormSheet';

interface WordbookChooserProps {
  title: string;
  selectedId?: string;
  onSelect: (wordbookId: string) => void;
  onClose: () => void;
}

export function WordbookChooser({ title, selectedId, onSelect, onClose }: WordbookChooserProps) {
  const { t } = useTranslation();
  const { data: wordbooks = [] } = useWordbooks();
  const [isCreating, setIsCreating] = useState(false);
  const options = wordbooks.map((wordbook) => ({
    value: wordbook.id,
    label: wordbook.displayName,
    description: formatLanguagePair(wordbook, t),
  }));

  function selectNewWordbook(wordbookId: string) {
    onClose();
    onSelect(wordbookId);
  }

  return (
    <SelectSheet title={title} options={options} value={selectedId} onChange={onSelect} onClose={onClose}>
      <Button variant="secondary" icon={Plus} label={t('wordbook.new')} onPress={() => setIsCreating(true)} />
      {isCreating && <WordbookFormSheet onSaved={selectNewWordbook} onClose={() => setIsCreating(false)} />}
    </SelectSheet>
  );
}
