import { hasCommand } from '../commands.ts';
import { extractDetails } from './details.ts';
import { type Answer, classifyAnswer, classifyBareAnswer } from './extractors/answer.ts';
import { findControlIntent, hasIntent } from './extractors/intents.ts';
import { findRequestedLanguage } from './extractors/languageRequest.ts';
import { splitWords } from './patterns.ts';
import { extractRequests } from './requests.ts';
import type { Command, InterpreterContext } from './types.ts';
import { consistsOf, getContentWords, type Utterance } from './utterance.ts';

interface ExtractedCommands {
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

function extractMessageCommand(utterance: Utterance, context: InterpreterContext): Command | null {
  const { original, text, phrasebook } = utterance;
  if (splitWords(original).length > MAX_MESSAGE_COMMAND_WORD_COUNT) return null;
  const language = findRequestedLanguage(utterance, context);
  if (language) return { type: 'switchLanguage', language };
  const type = findControlIntent(utterance);
  if (type && consistsOf(text, [phrasebook.intents.patterns[type]], phrasebook)) return { type };
  return classifyBareAnswer(utterance) === 'no' && !hasIntent(utterance, 'message') ? { type: 'deny' } : null;
}

/** Extracts a command that steers the dialogue. It applies only when the caller gave no request or detail. */
function extractControlCommand(utterance: Utterance, context: InterpreterContext): Command | null {
  const type = findControlIntent(utterance);
  if (type) return { type };
  const [field] = FIELD_INTENTS.find(([, intent]) => hasIntent(utterance, intent)) ?? [];
  return field && context.expectedAnswer !== 'request' ? { type: 'changeField', field } : null;
}

/** Classifies an utterance in which nothing else was found. */
function extractFallbackCommand(utterance: Utterance, context: InterpreterContext): Command | null {
  const { text, numericText, phrasebook } = utterance;
  const { answers, intents, schedule } = phrasebook;
  const isOpenPrompt = context.expectedAnswer === 'request';
  const courtesies = [
    intents.patterns.greeting,
    ...(isOpenPrompt ? [answers.acknowledgement, answers.approval] : []),
  ];
  if (consistsOf(text, courtesies, phrasebook)) return { type: 'greet' };
  if (!isOpenPrompt) return null;

  if (schedule.existingAppointment.test(numericText)) return { type: 'askAppointment' };
  const isQuestion = hasIntent(utterance, 'question') && getContentWords(text, phrasebook).length > 0;
  return isQuestion ? { type: 'requestStaff', reason: 'question' } : null;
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
  if (impliesBooking && !hasCommand(commands, 'startFlow') && !requests.isServiceInquiry)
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
