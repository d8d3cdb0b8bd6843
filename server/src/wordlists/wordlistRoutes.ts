import { limits } from '@flashcard/core/model/limits';
import {
  knownLanguageSchema,
  MAX_TOPIC_EXCLUDED_COUNT,
  textRequestSchema,
  topicRequestSchema,
} from '@flashcard/core/model/wordlist';
import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Dictionaries } from '../lookup/dictionaries/types';
import type { LookupService } from '../lookup/lookupService';
import type { LanguageModel } from '../lookup/model/languageModel';
import { createModelCall } from '../lookup/modelCall';
import { createListReplyCache } from './catalogue/listReplyCache';
import { loadCatalogue } from './catalogue/loadCatalogue';
import { pickWordsFromText } from './text/pickWordsFromText';
import { proposeTopicWords } from './topic/proposeTopicWords';

/** Each running analysis delays every other request by one time slice per event loop turn. */
const MAX_RUNNING_ANALYSES = 3;
const MAX_WAITING_ANALYSES = 50;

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

export async function registerWordlistRoutes(
  server: FastifyInstance,
  { directory, dictionaries, lookups, model }: WordlistRouteOptions,
) {
  const { listsById, unreadableFiles } = await loadCatalogue(directory);
  for (const file of unreadableFiles) server.log.warn(file, 'Skipped an unreadable word list');
  const loadListReply = createListReplyCache(lookups);
  const analysisQueue = new PQueue({ concurrency: MAX_RUNNING_ANALYSES });
  const onRequest = server.requireCaller;

  server.get('/wordlists', async () => Array.from(listsById.values(), ({ summary }) => summary));

  server.get('/wordlists/:id', { onRequest }, async (request, reply) => {
    const list = listsById.get(listParametersSchema.parse(request.params).id);
    if (!list) throw new HttpError(404, 'notFound', 'No word list has this id');
    const { targetLang } = listQuerySchema.parse(request.query);
    return reply.type('application/json; charset=utf-8').send(await loadListReply(list, targetLang.tag));
  });

  server.post(
    '/wordlists/from-text',
    { onRequest, bodyLimit: getBodyLimit(limits.analyzedTextLength) },
    async (request) => {
      const body = textRequestSchema.parse(request.body);
      if (analysisQueue.size >= MAX_WAITING_ANALYSES)
        throw new HttpError(503, 'busy', 'Too many texts are waiting for analysis');
      return { words: await analysisQueue.add(() => pickWordsFromText(dictionaries, body)) };
    },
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
