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
