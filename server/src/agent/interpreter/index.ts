import type { Logger } from 'pino';
import { Temporal } from 'temporal-polyfill';
import { createBuiltInInterpreter, interpretUtterance } from './builtInInterpreter.ts';
import type { ChatClient } from './llm/chatClient.ts';
import { createLlmInterpreter } from './llm/llmInterpreter.ts';
import { PHRASEBOOKS } from './phrasebooks.ts';
import type { Interpreter } from './types.ts';

/** V8 compiles a regular expression on its first uses, which would otherwise stall the audio of the first calls. */
function warmUpPhrasebooks(): void {
  const now = new Temporal.PlainDateTime(2000, 1, 1);
  const records = {
    enabledLanguages: [],
    offeredSlots: [now],
    serviceTypes: [],
    vehicles: [],
    hasAppointments: true,
    customers: [],
    questions: [],
  };
  for (const { language, dates } of PHRASEBOOKS) {
    for (const expectedAnswer of ['request', 'confirmation', 'slot', 'name'] as const) {
      interpretUtterance(dates.weekdays.join(' '), { ...records, language, now, expectedAnswer });
    }
  }
}

export function createInterpreter(chatClient: ChatClient | null, logger: Logger): Interpreter {
  warmUpPhrasebooks();
  return chatClient ? createLlmInterpreter(chatClient, logger) : createBuiltInInterpreter();
}
