import { findCommand, hasCommand } from '../commands.ts';
import { impliesBooking } from './coverage.ts';
import { extractDetails } from './details.ts';
import {
  type Answer,
  classifyAnswer,
  classifyBareAnswer,
  classifyConfirmation,
} from './extractors/answer.ts';
import { findControlIntent, hasIntent } from './extractors/intents.ts';
import { findRequestedLanguage } from './extractors/languageRequest.ts';
import { findServiceTypeId } from './extractors/service.ts';
import { splitWords, TextScanner } from './patterns.ts';
import { extractRequests } from './requests.ts';
import { reportsDanger } from './safety.ts';
import type { Command, InterpreterContext } from './types.ts';
import { getContentWords, hasOnlyPhrases, maskPhrase, type Utterance } from './utterance.ts';

interface ExtractedCommands {
  commands: Command[];
  isHedged: boolean;
}

/** A longer reply to "What message can I give the team?" is the message, whatever phrases it contains. */
const MAX_MESSAGE_COMMAND_WORD_COUNT = 5;

/** "Do I need to bring anything?" is a question although it consists of stop words. */
const MIN_QUESTION_WORD_COUNT = 5;

const FIELD_INTENTS = [
  ['vehicle', 'changeVehicle'],
  ['service', 'changeService'],
  ['schedule', 'changeSchedule'],
] as const;

/** Tests whether `commands` alter the slot, service or vehicle that the agent has just offered or read back. */
export function changesOffer(commands: Command[], context: InterpreterContext): boolean {
  // "Yes, the oil change" only repeats the service. The flow discards the yes if the service differs.
  const addsService = findCommand(commands, 'setService')?.isAdditional === true;
  return (
    hasCommand(commands, 'changeField') ||
    (context.offeredSlots.length > 0 && (addsService || hasCommand(commands, 'setSchedule', 'setVehicle')))
  );
}

/** Callers often ask for a person only because they expect that booking needs one. */
function extractServiceFromMessage(utterance: Utterance, context: InterpreterContext): Command | null {
  const serviceTypeId = findServiceTypeId(utterance, context);
  if (!serviceTypeId || extractRequests(utterance, context).claimsService) return null;
  return { type: 'setService', serviceTypeId, notes: null, isAdditional: false };
}

function extractMessageCommand(utterance: Utterance, context: InterpreterContext): Command | null {
  const { original, text, phrasebook } = utterance;
  if (hasIntent(utterance, 'optOut')) return { type: 'optOut' };
  if (splitWords(original).length > MAX_MESSAGE_COMMAND_WORD_COUNT) return null;
  const language = findRequestedLanguage(utterance, context);
  if (language) return { type: 'switchLanguage', language };
  const type = findControlIntent(utterance);
  if (type && hasOnlyPhrases(text, [phrasebook.intents.patterns[type]], phrasebook)) return { type };
  return classifyBareAnswer(utterance) === 'no' && !hasIntent(utterance, 'message') ? { type: 'deny' } : null;
}

/** Extracts the commands that steer the dialogue. They apply only when the caller gave no request or detail. */
function extractControlCommands(utterance: Utterance, context: InterpreterContext): Command[] {
  const type = findControlIntent(utterance);
  if (type === 'abort' && hasIntent(utterance, 'goodbye')) return [{ type }, { type: 'goodbye' }];
  if (type) return [{ type }];
  if (context.expectedAnswer === 'request')
    return hasIntent(utterance, 'wrongNumber') ? [{ type: 'goodbye' }] : [];

  const [field] = FIELD_INTENTS.find(([, intent]) => hasIntent(utterance, intent)) ?? [];
  return field ? [{ type: 'changeField', field }] : [];
}

/** Tests for a question beside or in place of an answer: "yes, and can I bring my dog?". */
function hasSideQuestion(utterance: Utterance): boolean {
  const { text, phrasebook } = utterance;
  const scanner = new TextScanner(text);
  scanner.consume(phrasebook.answers.negativeIdiom);
  const [question] = scanner.consume(phrasebook.answers.questionStart);
  if (!question || !hasIntent(utterance, 'question')) return false;
  return getContentWords(text.slice(question.end), phrasebook).length > 0;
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
  if (hasOnlyPhrases(text, courtesies, phrasebook)) return { type: 'greet' };
  if (!isOpenPrompt) return null;

  if (hasOnlyPhrases(numericText, [schedule.existingAppointment], phrasebook))
    return { type: 'askAppointment' };
  const hasSubject =
    getContentWords(text, phrasebook).length > 0 || splitWords(text).length >= MIN_QUESTION_WORD_COUNT;
  const isQuestion = hasIntent(utterance, 'question') && hasSubject;
  return isQuestion ? { type: 'requestStaff', reason: 'question' } : null;
}

function getAnswer(utterance: Utterance, context: InterpreterContext, commands: Command[]): Answer | null {
  const { expectedAnswer, confirmationTopic } = context;
  // The negation in "do not text me" rejects no offer.
  if (hasCommand(commands, 'optOut')) return null;
  if (expectedAnswer === 'confirmation') return classifyConfirmation(utterance, confirmationTopic);
  if (commands.length > 0) return null;
  if (expectedAnswer === 'slot') return classifyAnswer(utterance);
  const isGuessAccepted = confirmationTopic === 'clarification' && classifyAnswer(utterance) === 'yes';
  return isGuessAccepted ? 'yes' : classifyBareAnswer(utterance);
}

function selectsAllAppointments(
  utterance: Utterance,
  context: InterpreterContext,
  commands: Command[],
): boolean {
  if (!hasIntent(utterance, 'allAppointments')) return false;
  if (findCommand(commands, 'startFlow')?.flow === 'cancel') return true;
  const { text, phrasebook } = utterance;
  return (
    context.expectedAnswer === 'slot' &&
    hasOnlyPhrases(text, [phrasebook.intents.patterns.allAppointments], phrasebook)
  );
}

/** Turns an utterance in one language into commands. */
export function extractCommands(fullUtterance: Utterance, context: InterpreterContext): ExtractedCommands {
  const utterance =
    context.confirmationTopic === 'cancellation'
      ? maskPhrase(fullUtterance, fullUtterance.phrasebook.answers.cancellationReason)
      : fullUtterance;
  if (reportsDanger(utterance)) return { commands: [{ type: 'reportDanger' }], isHedged: false };
  if (context.expectedAnswer === 'message') {
    const command =
      extractMessageCommand(utterance, context) ?? extractServiceFromMessage(utterance, context);
    return { commands: command ? [command] : [], isHedged: false };
  }

  const requests = extractRequests(utterance, context);
  const commands = [...requests.commands, ...extractDetails(utterance, context, requests)];
  const isOpenPrompt = context.expectedAnswer === 'request';
  const isOnlyAnswer = commands.length === 0;

  const controlCommands = isOnlyAnswer ? extractControlCommands(utterance, context) : [];
  if (controlCommands.length > 0) return { commands: controlCommands, isHedged: false };

  // The day in "see you Tuesday" requests no slot.
  const isOnlySchedule = commands.length === 1 && hasCommand(commands, 'setSchedule');
  if (isOpenPrompt && isOnlySchedule && hasIntent(utterance, 'goodbye')) {
    return { commands: [{ type: 'goodbye' }], isHedged: false };
  }

  if (
    !hasCommand(commands, 'startFlow') &&
    !requests.isServiceInquiry &&
    impliesBooking(utterance, commands, context)
  ) {
    commands.push({ type: 'startFlow', flow: 'book' });
  }

  const answer = getAnswer(utterance, context, commands);
  if (answer === 'yes' && !changesOffer(commands, context)) commands.push({ type: 'confirm' });
  if (answer === 'no') commands.push({ type: 'deny' });
  if (isOnlyAnswer && hasIntent(utterance, 'goodbye')) commands.push({ type: 'goodbye' });
  else if (isOnlyAnswer && !isOpenPrompt && answer !== 'unsure' && hasSideQuestion(utterance)) {
    commands.push({ type: 'requestStaff', reason: 'question' });
  }
  if (selectsAllAppointments(utterance, context, commands)) commands.push({ type: 'selectAllAppointments' });

  const fallbackCommand =
    commands.length === 0 && answer === null ? extractFallbackCommand(utterance, context) : null;
  return { commands: fallbackCommand ? [fallbackCommand] : commands, isHedged: answer === 'unsure' };
}
