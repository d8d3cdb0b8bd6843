export const importSchema = `
  -- Past imports on this device. job, entries and operations are JSON.
  CREATE TABLE import_jobs (
    sequence INTEGER PRIMARY KEY, id TEXT NOT NULL, job TEXT NOT NULL, entries TEXT NOT NULL, operations TEXT NOT NULL
  );
`;
