import { hasCommand } from '../commands.ts';
import { extractDetails } from './details.ts';
import { type Answer, classifyAnswer, classifyBareAnswer } from './extractors/answer.ts';
import { extractFeatures } from './extractors/features.ts';
import { hasIntent } from './extractors/intents.ts';
import { findRequestedLanguage } from './extractors/languageRequest.ts';
import { splitWords, TextScanner } from './patterns.ts';
import type { Intent } from './phrasebook.ts';
import { extractRequests } from './requests.ts';
import type { Command, InterpreterContext } from './types.ts';
import { getContentWords, type Utterance } from './utterance.ts';

export interface ExtractedCommands {
  commands: Command[];
  isHedged: boolean;
}

/** A longer reply to "What message can I give the team?" is the message, whatever phrases it contains. */
const MAX_MESSAGE_COMMAND_WORD_COUNT = 5;

const FIELD_INTENTS = [
  ['vehicle', 'changeVehicle'],
  ['service', 'changeService'],
  ['schedule', 'changeSchedule'],
] as const;

/** Tests whether `commands` alter the slot, service or vehicle that the agent has just offered or read back. */
export function changesOffer(commands: Command[], context: InterpreterContext): boolean {
  return (
    hasCommand(commands, 'changeField') ||
    (context.offeredSlots.length > 0 && hasCommand(commands, 'setSchedule', 'setService', 'setVehicle'))
  );
}

function isOnlyIntent(utterance: Utterance, intent: Intent): boolean {
  const scanner = new TextScanner(utterance.text);
  const matches = scanner.consume(utterance.phrasebook.intents.patterns[intent]);
  return matches.length > 0 && getContentWords(scanner.remainder, utterance.phrasebook).length === 0;
}

function extractMessageCommand(utterance: Utterance, context: InterpreterContext): Command | null {
  if (splitWords(utterance.original).length > MAX_MESSAGE_COMMAND_WORD_COUNT) return null;
  const language = findRequestedLanguage(utterance, context);
  if (language) return { type: 'switchLanguage', language };
  const type = (['abort', 'wait', 'repeat'] as const).find((intent) => isOnlyIntent(utterance, intent));
  if (type) return { type };
  return classifyBareAnswer(utterance) === 'no' && !hasIntent(utterance, 'message') ? { type: 'deny' } : null;
}

/** Extracts a command that steers the dialogue. It applies only when the caller gave no request or detail. */
function extractControlCommand(utterance: Utterance, context: InterpreterContext): Command | null {
  const type = (['abort', 'repeat', 'wait'] as const).find((intent) => hasIntent(utterance, intent));
  if (type) return { type };
  const [field] = FIELD_INTENTS.find(([, intent]) => hasIntent(utterance, intent)) ?? [];
  return field && context.expectedAnswer !== 'request' ? { type: 'changeField', field } : null;
}

/** Classifies an utterance in which nothing else was found. */
function extractFallbackCommand(utterance: Utterance, context: InterpreterContext): Command | null {
  if (isOnlyIntent(utterance, 'greeting')) return { type: 'greet' };
  const { questionTopics, stems } = extractFeatures(utterance);
  const isOpenQuestion =
    context.expectedAnswer === 'request' && stems.length > 0 && hasIntent(utterance, 'question');
  return questionTopics.length > 0 || isOpenQuestion ? { type: 'requestStaff', reason: 'question' } : null;
}

function getAnswer(utterance: Utterance, context: InterpreterContext, commands: Command[]): Answer | null {
  if (context.expectedAnswer === 'confirmation') return classifyAnswer(utterance);
  if (commands.length > 0) return null;
  return context.expectedAnswer === 'slot' ? classifyAnswer(utterance) : classifyBareAnswer(utterance);
}

/** Turns an utterance in one language into commands. */
export function extractCommands(utterance: Utterance, context: InterpreterContext): ExtractedCommands {
  if (hasIntent(utterance, 'danger')) return { commands: [{ type: 'reportDanger' }], isHedged: false };
  if (context.expectedAnswer === 'message') {
    const command = extractMessageCommand(utterance, context);
    return { commands: command ? [command] : [], isHedged: false };
  }

  const requests = extractRequests(utterance, context);
  const details = extractDetails(utterance, context, requests);
  const commands = [...requests.commands, ...details];

  const controlCommand = commands.length === 0 ? extractControlCommand(utterance, context) : null;
  if (controlCommand) return { commands: [controlCommand], isHedged: false };

  const impliesBooking = context.expectedAnswer === 'request' && hasCommand(details, 'setService');
  if (impliesBooking && !hasCommand(commands, 'startFlow'))
    commands.push({ type: 'startFlow', flow: 'book' });

  const isGoodbye = commands.length === 0 && hasIntent(utterance, 'goodbye');
  const answer = getAnswer(utterance, context, commands);
  if (answer === 'yes' && !changesOffer(commands, context)) commands.push({ type: 'confirm' });
  if (answer === 'no') commands.push({ type: 'deny' });
  if (isGoodbye) commands.push({ type: 'goodbye' });

  const fallbackCommand =
    commands.length === 0 && answer === null ? extractFallbackCommand(utterance, context) : null;
  return { commands: fallbackCommand ? [fallbackCommand] : commands, isHedged: answer === 'unsure' };
}
