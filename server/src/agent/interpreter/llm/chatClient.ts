import { z } from 'zod';
import { postToEndpoint } from '../../../speech/speechEndpoint.ts';
import type { LlmEnvironment } from './llmEnvironment.ts';

const MAX_OUTPUT_TOKENS = 1024;

interface ChatRequest<Schema> {
  instructions: string;
  /** Sent as JSON in the user message, which keeps a caller's words apart from the instructions. */
  input: object;
  outputName: string;
  outputSchema: Schema;
}

export interface ChatClient {
  /** Rejects on a timeout, an error status or output that does not fit `outputSchema`. */
  complete<Schema extends z.ZodType>(request: ChatRequest<Schema>): Promise<z.infer<Schema>>;
}

const CompletionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })]),
});

/** The errors of `JSON.parse` and zod quote their input, which holds a caller's words, so they are not passed on. */
function parseJson<Schema extends z.ZodType>(
  json: string,
  schema: Schema,
  schemaName: string,
): z.infer<Schema> {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new Error(`The chat endpoint's output does not fit the ${schemaName} schema`);
  }
}

/** Returns null when no endpoint is configured. */
export function createChatClient(environment: LlmEnvironment): ChatClient | null {
  if (!environment.LLM_URL) return null;
  const endpoint = {
    url: environment.LLM_URL,
    apiKey: environment.LLM_API_KEY,
    timeoutMs: environment.LLM_TIMEOUT_MS,
  };

  return {
    async complete({ instructions, input, outputName, outputSchema }) {
      const body = JSON.stringify({
        model: environment.LLM_MODEL,
        temperature: 0,
        max_tokens: MAX_OUTPUT_TOKENS,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(input) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: outputName, schema: z.toJSONSchema(outputSchema, { io: 'input' }) },
        },
      });
      const response = await postToEndpoint(endpoint, { contentType: 'application/json', body });
      const [{ message }] = parseJson(response.toString(), CompletionSchema, 'completion').choices;
      return parseJson(message.content, outputSchema, outputName);
    },
  };
}
