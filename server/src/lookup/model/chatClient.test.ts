import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { startScriptedModel } from '../../../../test/support/scriptedModel';
import { createChatClient } from './chatClient';

afterEach(() => vi.unstubAllEnvs());

async function sendPrompt({ config = {}, input = {}, content = '{}' } = {}) {
  const modelServer = await startScriptedModel(() => ({ content }));
  onTestFinished(modelServer.close);
  const streamReply = createChatClient({ ...modelServer.config, ...config });
  const prompt = {
    instructions: 'Reply.',
    input,
    schemaName: 'test',
    replySchema: z.object({ word: z.string() }),
    maxTokens: 10,
  };
  let reply = '';
  for await (const text of streamReply(prompt, new AbortController().signal)) reply = text;
  return { ...modelServer.requests[0], reply };
}

test('joins the chunks of a reply', async () => {
  expect((await sendPrompt({ content: '{"word": "𠮷野家"}' })).reply).toBe('{"word": "𠮷野家"}');
});

test('requests a streamed, schema-constrained reply without reasoning', async () => {
  expect((await sendPrompt()).body).toMatchObject({
    model: 'scripted',
    stream: true,
    max_tokens: 10,
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: 'test',
        strict: true,
        schema: { required: ['word'], additionalProperties: false },
      },
    },
  });
});

test('sends the configured API key', async () => {
  expect((await sendPrompt({ config: { apiKey: 'secret' } })).headers.authorization).toBe('Bearer secret');
});

test('sends no value of an OPENAI_* environment variable', async () => {
  for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) vi.stubEnv(`OPENAI_${name}`, 'leaked');
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Token: leaked');
  expect(JSON.stringify((await sendPrompt()).headers)).not.toMatch(/leaked|authorization/);
});

test('ignores OPENAI_BASE_URL', async () => {
  const otherServer = await startScriptedModel(() => ({ content: '{}' }));
  onTestFinished(otherServer.close);
  vi.stubEnv('OPENAI_BASE_URL', otherServer.url);
  await sendPrompt();
  expect(otherServer.requests).toEqual([]);
});

test.each(['<|im_end|>', '<end_of_turn>', '[/INST]'])(
  'escapes the chat template marker %s',
  async (marker) => {
    const { body, input } = await sendPrompt({ input: { query: marker } });
    expect(body.messages[1].content).not.toContain(marker);
    expect(input).toEqual({ query: marker });
  },
);

test('rejects the reply of a server that ignores max_tokens', async () => {
  await expect(sendPrompt({ content: 'a'.repeat(1000) })).rejects.toMatchObject({ code: 'invalid' });
});
