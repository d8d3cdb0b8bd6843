import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasNewerData, isDeleted, markDeleted, mergeRows, toTombstone } from './merge';
import type { Row } from './row';
import { createStamp, type Stamps } from './stamp';

const propertyOptions = { seed: 1, numRuns: 300 };

/** Each value is derived from its stamp, as no two writes share a stamp. */
function createRow(stamps: Stamps, deletedStamps: Stamps | null = null): Row {
  const fields = Object.fromEntries(
    Object.entries(stamps).map(([field, stamp]) => [field, `${field} ${stamp}`]),
  );
  return { kind: 'card', id: 'card', fields, stamps, deletedStamps };
}

const stampsArbitrary = fc.dictionary(
  fc.constantFrom('term', 'meaning', 'schedule'),
  fc.integer({ min: 1, max: 5 }).map((time) => createStamp(time, '')),
  { minKeys: 1, noNullPrototype: true },
);
const rowArbitrary = fc
  .tuple(stampsArbitrary, fc.option(stampsArbitrary))
  .map((stamps) => createRow(...stamps));

describe('mergeRows', () => {
  test('is commutative', () => {
    fc.assert(
      fc.property(rowArbitrary, rowArbitrary, (a, b) => {
        expect(mergeRows(a, b)).toEqual(mergeRows(b, a));
      }),
      propertyOptions,
    );
  });

  test('is associative', () => {
    fc.assert(
      fc.property(rowArbitrary, rowArbitrary, rowArbitrary, (a, b, c) => {
        expect(mergeRows(mergeRows(a, b), c)).toEqual(mergeRows(a, mergeRows(b, c)));
      }),
      propertyOptions,
    );
  });

  test('returns base itself exactly when incoming has no newer data', () => {
    fc.assert(
      fc.property(rowArbitrary, rowArbitrary, (base, incoming) => {
        expect(mergeRows(base, incoming) === base).toBe(!hasNewerData(incoming, base));
      }),
      propertyOptions,
    );
  });

  test('keeps the value with the higher stamp in each field', () => {
    const merged = mergeRows(createRow({ term: '2', meaning: '1' }), createRow({ term: '1', meaning: '3' }));
    expect(merged.fields).toEqual({ term: 'term 2', meaning: 'meaning 3' });
  });
});

describe('a deleted row', () => {
  const deletedRow = markDeleted(createRow({ term: '1', schedule: '1' }), '9');

  test('is undeleted by a concurrent edit, even an earlier one', () => {
    expect(isDeleted(mergeRows(deletedRow, createRow({ term: '2', schedule: '1' })))).toBe(false);
  });

  test('is not undeleted by a concurrent review', () => {
    expect(isDeleted(mergeRows(deletedRow, createRow({ term: '1', schedule: '2' })))).toBe(true);
  });

  test('keeps only its schedule as a tombstone', () => {
    expect(toTombstone(deletedRow)).toEqual(createRow({ schedule: '1' }, deletedRow.deletedStamps));
  });
});
