import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const LATIN1_LIST = Buffer.from('word,meaning,tags\ncafé,coffee,drink\n,lost,', 'latin1');

function runTryImport(content, ...options) {
  const directory = mkdtempSync(join(tmpdir(), 'try-import-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'words.csv');
  writeFileSync(path, content);
  return spawnSync('npm', ['run', '-s', 'try-import', '--', path, ...options], { encoding: 'utf8' });
}

test('prints the counts and cards as JSON', () => {
  expect(JSON.parse(runTryImport(LATIN1_LIST, '--encoding', 'windows-1252').stdout)).toEqual({
    added: 1,
    updated: 0,
    skipped: 0,
    failed: 1,
    reviews: 0,
    cards: [{ term: 'café', phonetic: '', meaning: 'coffee', tags: ['drink'], state: 'new' }],
  });
});

test("prints the learner's message and exits with status 1 for a refused file", () => {
  expect(runTryImport(LATIN1_LIST)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not in UTF-8'),
  });
});
