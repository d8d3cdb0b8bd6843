import OpenAI, { APIError } from 'openai';
import { z } from 'zod';
import type { ModelConfig } from './modelConfig';
import { ModelError } from './modelError';

const TEMPERATURE = 0.3;
/** Bounds the reply of a server that ignores `max_tokens`. */
const MAX_CHARACTERS_PER_TOKEN = 16;

export interface Prompt<Reply = unknown> {
  /** The system message. It describes the reply, because the model never sees `replySchema`. */
  instructions: string;
  /** The user message, sent as JSON. All text from a learner belongs here. */
  input: object;
  schemaName: string;
  replySchema: z.ZodType<Reply>;
  maxTokens: number;
}

/** Yields the accumulated reply after each chunk. Throws a `ModelError` or `signal.reason`. */
type ChatClient = (prompt: Prompt, signal: AbortSignal) => AsyncIterable<string>;

function createOpenAiClient({ url, apiKey }: ModelConfig): OpenAI {
  const headers = {
    'content-type': 'application/json',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };
  return new OpenAI({
    baseURL: url,
    // The constructor requires a key; `headers` carries the real one.
    apiKey: 'unused',
    maxRetries: 0,
    // The library logs malformed chunks, which can quote a learner's sentence.
    logLevel: 'off',
    // Replaces the library's headers, which include values of OPENAI_* environment variables.
    fetch: (input, init) => fetch(input, { ...init, headers, redirect: 'error' }),
  });
}

/** Escapes chat template markers such as <|im_end|> and [/INST], which servers parse as control tokens. */
function serializeInput(input: object): string {
  return JSON.stringify(input)
    .replace(/</g, '\\u003c')
    .replace(/\[(?=[/A-Z])/g, '\\u005b');
}

function createRequestBody(modelName: string, prompt: Prompt) {
  const body: OpenAI.ChatCompletionCreateParamsStreaming = {
    model: modelName,
    messages: [
      { role: 'system', content: prompt.instructions },
      { role: 'user', content: serializeInput(prompt.input) },
    ],
    stream: true,
    max_tokens: prompt.maxTokens,
    temperature: TEMPERATURE,
    reasoning_effort: 'none',
    response_format: {
      type: 'json_schema',
      json_schema: { name: prompt.schemaName, strict: true, schema: z.toJSONSchema(prompt.replySchema) },
    },
  };
  // An extension of llama.cpp and vLLM; Ollama reads `reasoning_effort`.
  return { ...body, chat_template_kwargs: { enable_thinking: false } };
}

/** Omits the server's message, which can quote the prompt. */
function describeFailure(error: unknown): string {
  return error instanceof APIError && error.status
    ? `The model server replied with HTTP ${error.status}`
    : 'The model server is unreachable or interrupted its reply';
}

export function createChatClient(config: ModelConfig): ChatClient {
  const client = createOpenAiClient(config);

  return async function* streamReply(prompt, signal) {
    const idleController = new AbortController();
    const idleTimer = setTimeout(() => {
      idleController.abort(
        new ModelError('unavailable', `The model sent nothing for ${config.timeoutMs} ms`),
      );
    }, config.timeoutMs);
    const requestSignal = AbortSignal.any([signal, idleController.signal]);
    const maxLength = prompt.maxTokens * MAX_CHARACTERS_PER_TOKEN;
    let text = '';
    let isTruncated = false;
    try {
      const body = createRequestBody(config.name, prompt);
      for await (const chunk of await client.chat.completions.create(body, { signal: requestSignal })) {
        idleTimer.refresh();
        const [choice] = chunk.choices;
        text += choice?.delta.content ?? '';
        if (choice?.delta.content) yield text;
        isTruncated = choice?.finish_reason === 'length' || text.length > maxLength;
        if (isTruncated) break;
      }
    } catch (error) {
      requestSignal.throwIfAborted();
      throw new ModelError('unavailable', describeFailure(error));
    } finally {
      clearTimeout(idleTimer);
    }
    // The library ends an aborted stream without an error.
    requestSignal.throwIfAborted();
    if (isTruncated) throw new ModelError('invalid', 'The reply was truncated');
  };
}
