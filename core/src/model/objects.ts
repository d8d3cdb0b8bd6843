import { dequal } from 'dequal/lite';

/** A form saves only what the learner changed, so it never overwrites a field that synced meanwhile. */
export function pickChangedValues<Values extends object>(initial: Values, current: Values): Partial<Values> {
  const changed = Object.entries(current).filter(
    ([key, value]) => !dequal(value, initial[key as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
