import {
  cardTextFields,
  cardTextSchema,
  sourcesSchema,
  type CardText,
  type Sources,
} from '@flashcard/core/model/card';
import { pickChangedValues, pickValues } from '@flashcard/core/model/objects';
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

export function toFormText(text: CardText): FormText {
  return {
    ...pickValues(text, cardTextFields),
    pos: text.pos.join(', '),
    synonyms: text.synonyms.join(', '),
    antonyms: text.antonyms.join(', '),
  };
}

export function toCardText(text: FormText): CardText {
  return {
    ...pickValues(text, cardTextFields),
    examples: text.examples.filter(({ src, tgt }) => (src + tgt).trim() !== ''),
    pos: splitWords(text.pos),
    synonyms: splitWords(text.synonyms),
    antonyms: splitWords(text.antonyms),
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
    ...pickValues(
      text,
      cardTextFields.filter((field) => field in changedValues),
    ),
    ...pickChangedValues({ sources: initial.sources }, { sources }),
  };
}
