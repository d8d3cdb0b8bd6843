import { AbortError } from '../model/timeSlices';

export type FormatErrorCode =
  | 'empty'
  | 'corrupt'
  | 'encrypted'
  | 'unknownFormat'
  /** An OLE container: an `.xls` workbook, or an `.xlsx` with a password. */
  | 'legacyExcel'
  | 'wrongEncoding'
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'tooManyRows'
  | 'newerVersion'
  | 'isBackup'
  | 'notBackup';

/** A refusal of a file, which the interface explains to the learner by its `code`. */
export class FormatError extends Error {
  override readonly name = 'FormatError';

  constructor(
    readonly code: FormatErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Reports whatever a decompressor, parser or SQLite throws inside `parse` as a corrupt file. */
export async function rethrowAsCorrupt<Result>(parse: () => Promise<Result> | Result): Promise<Result> {
  try {
    return await parse();
  } catch (cause) {
    if (cause instanceof FormatError || cause instanceof AbortError) throw cause;
    throw new FormatError('corrupt', `Parsing failed: ${String(cause)}`, { cause });
  }
}
