import { createMemoryFile, type SourceFile } from '@flashcard/core/formats/sourceFile';
import { useQuery } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/appServices';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { EmptyState, QueryFallback } from '../../ui/States';
import { showToast } from '../../ui/toast';
import { loadFileTools } from './loadFileTools';
import { PasteSheet } from './PasteSheet';
import { PastImports } from './PastImports';

export function ImportScreen() {
  const { t } = useTranslation();
  const { files, createId } = useServices();
  const fileTools = useQuery({ queryKey: ['fileTools'], queryFn: loadFileTools, staleTime: Infinity });
  const [selection, setSelection] = useState<{ id: string; file: SourceFile } | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState('');

  async function pickFile() {
    try {
      const file = await files.pickFile();
      if (file) setSelection({ id: createId(), file });
    } catch {
      showToast(t('import.errors.unreadable'), 'error');
    }
  }

  function previewPastedText() {
    setIsPasting(false);
    const file = createMemoryFile(t('import.pastedName'), new TextEncoder().encode(pastedText));
    setSelection({ id: createId(), file });
  }

  if (selection && fileTools.data) {
    const { FileImport } = fileTools.data;
    return (
      <FileImport
        key={selection.id}
        file={selection.file}
        onPickFile={pickFile}
        onClose={() => setSelection(null)}
      />
    );
  }
  if (selection) {
    return (
      <Screen title={t('import.title')}>
        <QueryFallback query={fileTools} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('import.title')}
      footer={
        <>
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label={t('import.paste')}
            onPress={() => setIsPasting(true)}
          />
          <Button icon={FileUp} label={t('import.chooseFile')} onPress={pickFile} />
        </>
      }
    >
      <EmptyState icon={FileUp} title={t('import.introTitle')} message={t('import.introMessage')} />
      <PastImports />
      {isPasting && (
        <PasteSheet
          text={pastedText}
          onChangeText={setPastedText}
          onSubmit={previewPastedText}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Screen>
  );
}
