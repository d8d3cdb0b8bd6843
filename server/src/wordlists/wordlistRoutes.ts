import { limits } from '@flashcard/core/model/limits';
import {
  knownLanguageSchema,
  MAX_TOPIC_EXCLUDED_COUNT,
  textRequestSchema,
  topicRequestSchema,
} from '@flashcard/core/model/wordlist';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Dictionaries } from '../lookup/dictionaries/types';
import type { LookupService } from '../lookup/lookupService';
import type { LanguageModel } from '../lookup/model/languageModel';
import { createModelCall } from '../lookup/modelCall';
import { fillWordlist } from './catalogue/fillWordlist';
import { loadCatalogue } from './catalogue/loadCatalogue';
import { pickWordsFromText } from './text/pickWordsFromText';
import { proposeTopicWords } from './topic/proposeTopicWords';

const listParametersSchema = z.object({ id: z.string() });
const listQuerySchema = z.object({ targetLang: knownLanguageSchema.prefault('en') });

interface WordlistRouteOptions {
  /** `WORDLIST_DIR` */
  directory: string | undefined;
  dictionaries: Dictionaries;
  lookups: LookupService;
  model: LanguageModel | null;
}

/** JSON may escape each UTF-16 code unit as the six bytes `\uXXXX`. The constant covers the other fields. */
function getBodyLimit(textLength: number): number {
  return textLength * 6 + 8192;
}

export async function wordlistRoutes(
  server: FastifyInstance,
  { directory, dictionaries, lookups, model }: WordlistRouteOptions,
) {
  const { listsById, unreadableFiles } = await loadCatalogue(directory);
  for (const file of unreadableFiles) server.log.warn(file, 'Skipped an unreadable word list');
  const onRequest = server.requireCaller;

  server.get('/wordlists', async () => Array.from(listsById.values(), ({ summary }) => summary));

  server.get('/wordlists/:id', { onRequest }, async (request) => {
    const list = listsById.get(listParametersSchema.parse(request.params).id);
    if (!list) throw new HttpError(404, 'notFound', 'No word list has this id');
    const { targetLang } = listQuerySchema.parse(request.query);
    return { words: await fillWordlist(lookups, list, targetLang.tag) };
  });

  server.post(
    '/wordlists/from-text',
    { onRequest, bodyLimit: getBodyLimit(limits.analyzedTextLength) },
    async (request) => ({
      words: await pickWordsFromText(dictionaries, textRequestSchema.parse(request.body)),
    }),
  );

  server.post(
    '/wordlists/from-topic',
    { onRequest, bodyLimit: getBodyLimit(MAX_TOPIC_EXCLUDED_COUNT * limits.termLength) },
    async (request, reply) => {
      const body = topicRequestSchema.parse(request.body);
      if (!model)
        throw new HttpError(501, 'modelNotConfigured', 'Proposing words needs MODEL_URL on the server');
      return { words: await proposeTopicWords({ model, lookups }, body, createModelCall(request, reply)) };
    },
  );
}
