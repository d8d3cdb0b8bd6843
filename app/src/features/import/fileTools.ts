// The only entry to the file readers and writers; reach it through `loadFileTools`. Metro moves whatever
// two lazy entries share into a chunk that loads at startup, so there must not be a second one.
export { createBackup } from '@flashcard/core/collection/backup/createBackup';
export { restoreBackup } from '@flashcard/core/collection/backup/restoreBackup';
export { exportAnkiPackage, exportCsv } from '@flashcard/core/collection/export/exportWordbook';
export { decodeText } from '@flashcard/core/formats/text/decodeText';
export { FileImport } from './preview/FileImport';
