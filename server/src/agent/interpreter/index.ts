import type { Logger } from 'pino';
import { createBuiltInInterpreter } from './builtInInterpreter.ts';
import type { ChatClient } from './llm/chatClient.ts';
import { createLlmInterpreter } from './llm/llmInterpreter.ts';
import type { Interpreter } from './types.ts';

export function createInterpreter(chatClient: ChatClient | null, logger: Logger): Interpreter {
  return chatClient ? createLlmInterpreter(chatClient, logger) : createBuiltInInterpreter();
}
