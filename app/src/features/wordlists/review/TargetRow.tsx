import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui/ListRow';
import { RowGroup } from '../../../ui/Panel';
import { useWordbooks } from '../../wordbook/useWordbooks';
import { WordbookChooser } from '../../wordbook/WordbookChooser';

interface TargetRowProps {
  /** Shown until the learner chooses a wordbook. */
  defaultName: string;
  wordbookId: string | undefined;
  onChange: (wordbookId: string) => void;
}

export function TargetRow({ defaultName, wordbookId, onChange }: TargetRowProps) {
  const { t } = useTranslation();
  const wordbook = useWordbooks().data?.find(({ id }) => id === wordbookId);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('import.target')}
          value={wordbook?.displayName ?? defaultName}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <WordbookChooser
          title={t('import.target')}
          selectedId={wordbookId}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
