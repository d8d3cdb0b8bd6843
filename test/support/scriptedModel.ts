import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json as readJson } from 'node:stream/consumers';
import type { ModelConfig } from '@flashcard/server/lookup/model/modelConfig';

/** Splits a reply into chunks of a few code points, as a tokenizer would. */
const CHUNK_PATTERN = /.{1,6}/gsu;

interface ChatRequestBody {
  model: string;
  messages: [system: { content: string }, user: { content: string }];
  response_format: { json_schema: { name: string } };
}

export interface ModelRequest {
  headers: IncomingHttpHeaders;
  body: ChatRequestBody;
  instructions: string;
  /** The parsed user message, such as `{ query, sentence, subject, dictionary }`. */
  input: Record<string, unknown>;
  schemaName: string;
  /** Whether the connection closed before the reply ended. */
  isAborted: boolean;
}

interface StreamedReply {
  /** An object is sent as JSON. */
  content: object | string;
  /** `length` marks a reply that reached `max_tokens`. */
  finishReason?: 'stop' | 'length';
  /** Suspends the reply at the first occurrence of the text `before`. */
  pause?: { before: string; until: Promise<unknown> };
  /** Ends the reply after `content` with an error event, or by closing the socket. */
  failure?: 'errorEvent' | 'disconnect';
}

/** Status 503 is llama.cpp's reply while it loads a model, and Ollama's when its queue is full. */
export type ModelReply = StreamedReply | { status: number };
export type ModelHandler = (request: ModelRequest, index: number) => ModelReply | Promise<ModelReply>;

/** A valid reply for "ephemeral" from English into Japanese, with the keys in the prompt's order. */
export const ephemeralEntry = {
  headword: 'ephemeral',
  phonetic: '/ˈmɒdəl/',
  pos: ['adjective'],
  meanings: ['はかない', 'つかの間の'],
  grammar: '比較級は more ephemeral となる',
  nuance: 'やや文語的で、transient よりも消えやすさを惜しむ響きがある。',
  synonyms: ['fleeting', 'momentary'],
  antonyms: ['everlasting'],
  examples: [
    { src: 'Fame is often ephemeral.', tgt: '名声ははかないことが多い。' },
    { src: 'We admired the ephemeral blossoms.', tgt: '私たちはつかの間の花を愛でた。' },
  ],
};

function createErrorBody(status: number) {
  return { error: { code: status, message: 'Scripted failure', type: 'server_error' } };
}

async function streamReply(response: ServerResponse, model: string, reply: StreamedReply): Promise<void> {
  const sendEvent = (data: object) => response.write(`data: ${JSON.stringify(data)}\n\n`);
  const sendDelta = (delta: object, finishReason: string | null = null) =>
    sendEvent({
      id: 'chatcmpl-scripted',
      object: 'chat.completion.chunk',
      created: 0,
      model,
      choices: [{ index: 0, delta, finish_reason: finishReason }],
    });
  const sendText = (text: string) => text.match(CHUNK_PATTERN)?.forEach((content) => sendDelta({ content }));

  const text = typeof reply.content === 'string' ? reply.content : JSON.stringify(reply.content);
  const pauseIndex = reply.pause ? text.indexOf(reply.pause.before) : text.length;
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  sendDelta({ role: 'assistant', content: null });
  sendText(text.slice(0, pauseIndex));
  await reply.pause?.until;
  sendText(text.slice(pauseIndex));

  if (reply.failure === 'disconnect') {
    response.socket?.end();
    return;
  }
  if (reply.failure === 'errorEvent') sendEvent(createErrorBody(500));
  else sendDelta({}, reply.finishReason ?? 'stop');
  response.end('data: [DONE]\n\n');
}

/** Serves the streamed `POST /v1/chat/completions` on loopback. `selectReply` decides each reply. */
export async function startScriptedModel(selectReply: ModelHandler) {
  const requests: ModelRequest[] = [];
  const server = createServer(async (incoming, response) => {
    if (incoming.method !== 'POST' || incoming.url !== '/v1/chat/completions') {
      response.writeHead(404).end();
      return;
    }
    const body = (await readJson(incoming)) as ChatRequestBody;
    const request: ModelRequest = {
      headers: incoming.headers,
      body,
      instructions: body.messages[0].content,
      input: JSON.parse(body.messages[1].content),
      schemaName: body.response_format.json_schema.name,
      isAborted: false,
    };
    response.on('close', () => (request.isAborted = !response.writableEnded));
    requests.push(request);
    const reply = await selectReply(request, requests.length - 1);
    if ('content' in reply) return streamReply(response, body.model, reply);
    response.writeHead(reply.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(createErrorBody(reply.status)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  const config: ModelConfig = { url, name: 'scripted', apiKey: null, concurrency: 2, timeoutMs: 15_000 };
  async function closeServer(): Promise<void> {
    if (!server.listening) return;
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { url, config, requests, close: closeServer };
}
