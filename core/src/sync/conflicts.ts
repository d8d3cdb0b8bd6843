import { dequal } from 'dequal/lite';
import { cardTextFields, type CardText } from '../model/card';
import type { Row } from './row';
import { appendAncestors, isDescendantOf, type Stamp } from './stamp';

const textFields = new Set<string>(cardTextFields);

/** The stamp for a new value of `field`. Only card text records its ancestors, since only it is kept on a conflict. */
export function createFieldStamp(row: Row, field: string, stamp: Stamp): Stamp {
  const replaced = row.stamps[field];
  return replaced !== undefined && textFields.has(field) ? appendAncestors(stamp, replaced) : stamp;
}

/** The text fields of the card `local` that `incoming` overwrites without its writer having seen them. */
export function findLostFields(local: Row, incoming: Row): (keyof CardText)[] {
  return cardTextFields.filter((field) => {
    const localStamp = local.stamps[field];
    const incomingStamp = incoming.stamps[field];
    if (localStamp === undefined || incomingStamp === undefined || incomingStamp <= localStamp) return false;
    return !isDescendantOf(incomingStamp, localStamp) && !dequal(local.fields[field], incoming.fields[field]);
  });
}
