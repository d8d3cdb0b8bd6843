import {
  cardTextFields,
  cardTextSchema,
  sourcesSchema,
  type CardText,
  type Sources,
} from '@flashcard/core/model/card';
import { pickChangedValues } from '@flashcard/core/model/objects';
import { wordArraySchema } from '@flashcard/core/model/primitives';
import { z } from 'zod';

function splitWords(text: string): string[] {
  return text
    .split(/[,，、،\n]/)
    .map((word) => word.trim())
    .filter(Boolean);
}

const wordListSchema = z.string().superRefine((text, context) => {
  for (const issue of wordArraySchema.safeParse(splitWords(text)).error?.issues ?? [])
    context.addIssue({ ...issue, path: [] });
});

/** The card's text, with its word lists as comma-separated text. */
const formTextSchema = cardTextSchema.extend({
  pos: wordListSchema,
  synonyms: wordListSchema,
  antonyms: wordListSchema,
});
export type FormText = z.infer<typeof formTextSchema>;

export const cardFormSchema = formTextSchema.extend({
  tags: z.object({ names: z.array(z.string()), draft: z.string() }),
  sources: sourcesSchema.nullable(),
  /** What "Refresh with AI" put into the form. Those fields keep their origin unless they are edited. */
  lookedUpText: formTextSchema.partial(),
});
export type CardFormValues = z.infer<typeof cardFormSchema>;

export function toFormText({
  term,
  phonetic,
  meaning,
  notes,
  nuance,
  grammar,
  examples,
  pos,
  synonyms,
  antonyms,
}: CardText): FormText {
  return {
    term,
    phonetic,
    meaning,
    notes,
    nuance,
    grammar,
    examples,
    pos: pos.join(', '),
    synonyms: synonyms.join(', '),
    antonyms: antonyms.join(', '),
  };
}

export function toCardText({
  term,
  phonetic,
  meaning,
  notes,
  nuance,
  grammar,
  examples,
  pos,
  synonyms,
  antonyms,
}: FormText): CardText {
  return {
    term,
    phonetic,
    meaning,
    notes,
    nuance,
    grammar,
    examples: examples.filter(({ src, tgt }) => (src + tgt).trim() !== ''),
    pos: splitWords(pos),
    synonyms: splitWords(synonyms),
    antonyms: splitWords(antonyms),
  };
}

export function toFormValues(
  card: CardText & { sources: Sources | null },
  tagNames: string[],
): CardFormValues {
  return {
    ...toFormText(card),
    tags: { names: tagNames, draft: '' },
    sources: card.sources,
    lookedUpText: {},
  };
}

/** The card fields that the form changed. A field that the learner rewrote is no longer credited to its source. */
export function getCardChanges(
  initial: CardFormValues,
  current: CardFormValues,
): Partial<CardText> & { sources?: Sources | null } {
  const changedValues = pickChangedValues(initial, current);
  const editedValues = pickChangedValues({ ...initial, ...current.lookedUpText }, current);
  const text = toCardText(current);
  const origins = Object.entries(current.sources?.origins ?? {}).filter(
    ([field]) => !(field in editedValues),
  );
  const sources = current.sources && { ...current.sources, origins: Object.fromEntries(origins) };
  return {
    ...Object.fromEntries(
      cardTextFields.filter((field) => field in changedValues).map((field) => [field, text[field]]),
    ),
    ...pickChangedValues({ sources: initial.sources }, { sources }),
  };
}
