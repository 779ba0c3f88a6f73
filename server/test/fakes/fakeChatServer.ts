import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { z } from 'zod';

/** The part of the chat-completions request that llama.cpp, vLLM and Ollama share. */
const ChatRequestSchema = z.object({
  model: z.string(),
  messages: z.array(z.object({ role: z.enum(['system', 'user']), content: z.string() })).min(1),
  response_format: z.object({
    type: z.literal('json_schema'),
    json_schema: z.object({ name: z.string(), schema: z.looseObject({ type: z.literal('object') }) }),
  }),
});

interface ReceivedChatRequest {
  authorization: string | undefined;
  schemaName: string;
  /** The parsed user message. */
  input: Record<string, unknown>;
}

interface FakeChatServer {
  url: string;
  requests: ReceivedChatRequest[];
  /** Returns the model's output. A string is sent as it is, and any other value as JSON. */
  generateOutput: (request: ReceivedChatRequest) => unknown;
  failure: 'status500' | 'noResponse' | null;
  close(): Promise<void>;
}

/** Starts a stand-in for a self-hosted LLM, whose output the test scripts. */
export async function startFakeChatServer(
  generateOutput: FakeChatServer['generateOutput'],
): Promise<FakeChatServer> {
  const app = express().post('/v1/chat/completions', express.json(), (request, response) => {
    const body = ChatRequestSchema.parse(request.body);
    const chatRequest = {
      authorization: request.headers.authorization,
      schemaName: body.response_format.json_schema.name,
      input: z.record(z.string(), z.unknown()).parse(JSON.parse(body.messages.at(-1)?.content ?? '')),
    };
    server.requests.push(chatRequest);

    if (server.failure === 'status500') response.sendStatus(500);
    if (server.failure) return;
    const output = server.generateOutput(chatRequest);
    const content = typeof output === 'string' ? output : JSON.stringify(output);
    response.json({
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    });
  });

  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server: FakeChatServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/v1/chat/completions`,
    requests: [],
    generateOutput,
    failure: null,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
  return server;
}
