import { dequal } from 'dequal/lite';

/** A form saves only what the learner changed, so it never overwrites a field that synced meanwhile. */
export function pickChangedValues<Values extends object>(initial: Values, current: Values): Partial<Values> {
  const changed = Object.entries(current).filter(
    ([key, value]) => !dequal(value, initial[key as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

export function pickValues<Values, Key extends keyof Values>(
  values: Values,
  keys: readonly Key[],
): Pick<Values, Key> {
  return Object.fromEntries(keys.map((key) => [key, values[key]])) as Pick<Values, Key>;
}

export function mapValues<Key extends string, Value, Result>(
  values: Record<Key, Value>,
  transform: (value: Value) => Result,
): Record<Key, Result> {
  return Object.fromEntries(
    Object.entries<Value>(values).map(([key, value]) => [key, transform(value)]),
  ) as Record<Key, Result>;
}
