import { expect, test } from 'vitest';
import { createCardRow, editRow } from '../../../test/support/syncRows';
import { markDeleted, toTombstone } from './merge';
import { rowKinds } from './row';
import { createStamp } from './stamp';
import { tables } from './tables';
import { decodeWireRow, encodeWireRow } from './wireRow';

const card = createCardRow();

test.each([
  ['a new row', card],
  ['an edited row', editRow(card, { meaning: 'to lessen' })],
  ['a tombstone', toTombstone(markDeleted(card, createStamp(5000, '')))],
])('%s survives a round trip through JSON', (_, row) => {
  expect(decodeWireRow('card', JSON.parse(JSON.stringify(encodeWireRow(row))))).toEqual(row);
});

// Installed apps and the server exchange values by index.
test('the column order is fixed', () => {
  const orders = rowKinds.map((kind) => `${kind}: ${tables[kind].columns.map(({ name }) => name).join(' ')}`);
  expect(orders).toMatchInlineSnapshot(`
    [
      "settings: native_lang default_source_lang new_per_day reviews_per_day speech_rate auto_speak scheduler",
      "wordbook: name source_lang target_lang subject practice_mode exam_plan created_at last_used_at restored",
      "tag: name color restored",
      "card: created_at position wordbook_id term phonetic meaning notes examples pos nuance grammar synonyms antonyms sources source_lang target_lang suspended anki_guid restored state step due_at due_day interval_days ease reps lapses last_grade last_reviewed_at stability difficulty",
      "cardTag: linked",
      "reviewLog: card_id grade reviewed_at prev_state prev_interval new_interval elapsed_ms mode imported stability undone",
    ]
  `);
});
