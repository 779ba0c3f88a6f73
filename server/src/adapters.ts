import type { Logger } from 'pino';
import { createChatClient, type ChatClient } from './agent/interpreter/llm/chatClient.ts';
import { LlmEnvironmentSchema } from './agent/interpreter/llm/llmEnvironment.ts';
import {
  createMessagingGateways,
  MessagingEnvironmentSchema,
  type MessagingGateways,
} from './channels/messagingGateways.ts';
import { parseEnvironment } from './config.ts';
import { createSpeechEngines, type SpeechEngines } from './speech/speechEngines.ts';
import { SpeechEnvironmentSchema } from './speech/speechEnvironment.ts';
import {
  createCallGateways,
  TelephonyEnvironmentSchema,
  type CallGateways,
} from './telephony/telephonyEnvironment.ts';

/** Everything that talks to a system other than PostgreSQL. One that is not configured is null. */
export interface Adapters {
  gateways: MessagingGateways;
  callGateways: CallGateways | null;
  speech: SpeechEngines;
  chatClient: ChatClient | null;
}

export function createAdapters(environment: NodeJS.ProcessEnv, logger: Logger): Adapters {
  return {
    gateways: createMessagingGateways(parseEnvironment(MessagingEnvironmentSchema, environment), logger),
    callGateways: createCallGateways(parseEnvironment(TelephonyEnvironmentSchema, environment), logger),
    speech: createSpeechEngines(parseEnvironment(SpeechEnvironmentSchema, environment), logger),
    chatClient: createChatClient(parseEnvironment(LlmEnvironmentSchema, environment)),
  };
}
