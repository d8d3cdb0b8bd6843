import type { Wordbook } from '@flashcard/core/model/wordbook';
import { useServices } from '../../services/appServices';
import { loadFileTools } from '../import/loadFileTools';
import { useCollection } from '../profile/profileContext';
import { toFileName } from './toFileName';

export function useFileActions() {
  const { files } = useServices();
  const collection = useCollection();
  return {
    async saveCsv({ id, name }: Wordbook) {
      const { exportCsv } = await loadFileTools();
      const bytes = await collection.read((reader) => exportCsv(reader, id));
      await files.saveFile({ name: toFileName(name, 'csv'), mimeType: 'text/csv', bytes });
    },

    async saveAnkiPackage({ id, name }: Wordbook) {
      const { exportAnkiPackage } = await loadFileTools();
      const bytes = await collection.read((reader) =>
        exportAnkiPackage(reader, id, files.openScratchDatabase),
      );
      await files.saveFile({ name: toFileName(name, 'apkg'), mimeType: 'application/apkg', bytes });
    },

    async saveBackup() {
      const { createBackup } = await loadFileTools();
      const name = `flashcard-backup-${new Date().toISOString().slice(0, 'YYYY-MM-DD'.length)}.zip`;
      await files.saveFile({ name, mimeType: 'application/zip', bytes: await collection.read(createBackup) });
    },

    /** Resolves with null if the learner cancels the picker. */
    async restorePickedBackup() {
      const file = await files.pickFile();
      if (!file) return null;
      const { restoreBackup } = await loadFileTools();
      return collection.write((transaction) => restoreBackup(transaction, file));
    },
  };
}
