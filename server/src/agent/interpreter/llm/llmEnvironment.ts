import { z } from 'zod';

export const LlmEnvironmentSchema = z.object({
  /** Full URL of a self-hosted `/v1/chat/completions` endpoint. Without it, only the built-in interpreter runs. */
  LLM_URL: z.url({ protocol: /^https?$/ }).optional(),
  LLM_MODEL: z.string().default('default'),
  LLM_API_KEY: z.string().optional(),
  /** A caller waits in silence for this long before the built-in result is used. */
  LLM_TIMEOUT_MS: z.coerce.number().int().min(100).max(30_000).default(4000),
});

export type LlmEnvironment = z.infer<typeof LlmEnvironmentSchema>;
