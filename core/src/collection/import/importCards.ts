import { splitIntoChunks } from '../../model/arrays';
import { throwIfAborted } from '../../model/timeSlices';
import type { Transaction } from '../storage/transaction';
import { createWordbook } from '../wordbooks';
import type { CardDraft } from './cardDraft';
import { createTagLinker } from './draftTags';
import { groupDrafts, type DraftGroup, type ImportTarget } from './groupDrafts';
import { saveImportJob, type ImportJob, type OmittedCounts } from './importJobs';
import { compareEntries, countOutcome, outcomesByReason, type ReportEntry } from './importReport';
import { insertDrafts } from './insertDrafts';
import { matchDrafts } from './matchDrafts';
import { updateFromDrafts } from './updateFromDrafts';

const DRAFTS_PER_BATCH = 1000;

/** What happens to a row whose card was saved before this import. */
export type DuplicatePolicy = 'skip' | 'update';

export interface ImportRequest {
  /** The title of the job in the list of past imports. */
  fileName: string;
  drafts: Iterable<CardDraft>;
  target: ImportTarget;
  duplicatePolicy: DuplicatePolicy;
  omitted?: OmittedCounts;
  /** `fraction` rises to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects with `AbortError`, which rolls the transaction back. */
  signal?: AbortSignal;
}

/** Saves `drafts` as cards and stores the job, whose report accounts for every draft. */
export async function importCards(transaction: Transaction, request: ImportRequest): Promise<ImportJob> {
  const entries: ReportEntry[] = [];
  const shouldUpdate = request.duplicatePolicy === 'update';
  const groups = await groupDrafts(transaction, request, entries);
  const cardIdsByDraft = await matchDrafts(transaction, groups, shouldUpdate);
  const listNewDrafts = (group: DraftGroup) =>
    [...group.draftsByTermKey.values()].filter((draft) => !cardIdsByDraft.has(draft));
  const newDrafts = groups.flatMap(listNewDrafts);
  const writtenDrafts = shouldUpdate ? [...newDrafts, ...cardIdsByDraft.keys()] : newDrafts;
  const listLinks = await createTagLinker(transaction, writtenDrafts);

  let writtenCount = 0;
  function completeBatch(batchSize: number): void {
    writtenCount += batchSize;
    request.onProgress?.(writtenCount / writtenDrafts.length);
    throwIfAborted(request.signal);
  }

  if (shouldUpdate) {
    for (const batch of splitIntoChunks([...cardIdsByDraft], DRAFTS_PER_BATCH)) {
      entries.push(...(await updateFromDrafts(transaction, batch, listLinks)));
      completeBatch(batch.length);
    }
  } else {
    for (const { row, text } of cardIdsByDraft.keys()) {
      entries.push({ row, reason: 'alreadySaved', text: text.term });
    }
  }

  let reviewCount = 0;
  for (const group of groups) {
    for (const batch of splitIntoChunks(listNewDrafts(group), DRAFTS_PER_BATCH)) {
      group.wordbookId ??= await createWordbook(transaction, group.form);
      reviewCount += await insertDrafts(transaction, group.wordbookId, batch, listLinks);
      completeBatch(batch.length);
    }
  }

  const job: ImportJob = {
    id: transaction.createId(),
    fileName: request.fileName,
    createdAt: transaction.moment.time,
    rowCount: newDrafts.length + entries.filter(({ reason }) => outcomesByReason[reason]).length,
    added: newDrafts.length,
    updated: countOutcome(entries, 'updated'),
    skipped: countOutcome(entries, 'skipped'),
    failed: countOutcome(entries, 'failed'),
    reviewCount,
    bareWordCount: newDrafts.filter((draft) => draft.text.meaning === '').length,
    omitted: request.omitted ?? { siblingSchedules: 0, mediaFiles: 0 },
    wordbookIds: groups.flatMap((group) => group.wordbookId ?? []),
    isUndone: false,
  };
  await saveImportJob(transaction, job, entries.sort(compareEntries));
  throwIfAborted(request.signal);
  return job;
}
