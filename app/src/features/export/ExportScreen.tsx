import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SelectRow } from '../../ui/SelectRow';
import { QueryFallback } from '../../ui/States';
import { showToast } from '../../ui/toast';
import { describeFileError } from '../import/describeFileError';
import { useWordbooks } from '../wordbook/useWordbooks';
import { FileActionRow } from './FileActionRow';
import { useFileActions } from './useFileActions';

export function ExportScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ wordbookId?: string }>();
  const wordbooks = useWordbooks();
  const actions = useFileActions();
  const [wordbookId, setWordbookId] = useState(parameters.wordbookId);
  const [restoreNotice, setRestoreNotice] = useState<ComponentProps<typeof Notice> | null>(null);
  const wordbook = wordbooks.data?.find(({ id }) => id === wordbookId) ?? wordbooks.data?.[0];
  const showSaveError = () => showToast(t('export.failed'), 'error');

  async function restoreBackup() {
    setRestoreNotice(null);
    const counts = await actions.restorePickedBackup();
    if (!counts) return;
    const detail =
      counts.card > 0 ? t('export.restoredCards', { count: counts.card }) : t('export.nothingMissing');
    setRestoreNotice({ tone: 'success', icon: CircleCheck, message: t('export.restored'), detail });
  }

  function showRestoreError(error: Error) {
    setRestoreNotice({
      tone: 'danger',
      icon: TriangleAlert,
      message: describeFileError(error, t) ?? t('errors.saveFailed'),
    });
  }

  return (
    <Screen title={t('export.title')} footer={restoreNotice && <Notice {...restoreNotice} />}>
      {!wordbooks.data && <QueryFallback query={wordbooks} />}
      {wordbooks.data && wordbook && (
        <Section title={t('export.wordbookSection')}>
          <RowGroup>
            <SelectRow
              icon={BookOpen}
              title={t('export.wordbook')}
              options={wordbooks.data.map(({ id, displayName }) => ({ value: id, label: displayName }))}
              value={wordbook.id}
              onChange={setWordbookId}
            />
            <FileActionRow
              icon={FileSpreadsheet}
              title={t('export.csv')}
              subtitle={t('export.csvHint')}
              runAction={() => actions.saveCsv(wordbook)}
              onError={showSaveError}
            />
            <FileActionRow
              icon={Layers}
              title={t('export.anki')}
              subtitle={t('export.ankiHint')}
              runAction={() => actions.saveAnkiPackage(wordbook)}
              onError={showSaveError}
            />
          </RowGroup>
        </Section>
      )}
      <Section title={t('export.backupSection')}>
        <RowGroup>
          <FileActionRow
            icon={Archive}
            title={t('export.backup')}
            subtitle={t('export.backupHint')}
            runAction={actions.saveBackup}
            onError={showSaveError}
          />
          <FileActionRow
            icon={ArchiveRestore}
            title={t('export.restore')}
            subtitle={t('export.restoreHint')}
            runAction={restoreBackup}
            onError={showRestoreError}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
