import { isDeepStrictEqual } from 'node:util';
import { Temporal } from 'temporal-polyfill';
import type { AgentTextTurn } from '../agentSession.ts';
import { findCommand, hasCommand, hasOnlyCommands } from '../commands.ts';
import type { Dialogue } from '../dialogue.ts';
import { extendMessage, recordMessage } from '../flows/followUp.ts';
import { switchLanguage, takeMessageInOtherLanguage } from '../flows/language.ts';
import { optOutOfTexts } from '../flows/optOut.ts';
import { dismissAdvisedConcern, reportDanger, respondToRisk } from '../flows/safety.ts';
import { offerBookingFromMessage } from '../flows/tasks.ts';
import { startClarification } from '../flows/unrecognizedRequest.ts';
import { splitWords } from '../interpreter/patterns.ts';
import type { Command, Interpretation, InterpreterContext } from '../interpreter/types.ts';
import type { Question } from '../question.ts';
import { applyCommands } from './applyCommands.ts';
import { handleFailure, waitForCaller } from './recovery.ts';
import { isUnrecognized, quoteUncoveredWords } from './unrecognizedWords.ts';

const MIN_MESSAGE_WORD_COUNT = 3;

export function buildInterpreterContext(dialogue: Dialogue, question: Question): InterpreterContext {
  const { state, dealership } = dialogue;
  return {
    language: state.language,
    enabledLanguages: dealership.aiLanguages,
    now: Temporal.PlainDateTime.from(dialogue.now),
    expectedAnswer: question.expectedAnswer,
    confirmationTopic: question.confirmationTopic,
    offeredSlots: (question.offeredSlots ?? []).map((slot) => Temporal.PlainDateTime.from(slot)),
    serviceTypes: dealership.serviceTypes,
    vehicles: state.caller.vehicles.flatMap(({ id, ...description }) => (id ? { id, ...description } : [])),
    hasAppointments: state.caller.appointments.length > 0,
    customers: state.candidateCustomers,
    questions: dealership.aiQuestions.map(({ id, translations }) => ({
      id,
      phrasings: Object.values(translations).map((translation) => translation.question),
    })),
  };
}

/** Adjusts the commands for what the interpreter does not know: what the caller has just heard. */
function resolveCommands({ state }: Dialogue, turn: AgentTextTurn, commands: Command[]): Command[] {
  const [command] = commands;
  if (
    state.openTopic === 'hours' &&
    commands.length === 1 &&
    command?.type === 'setSchedule' &&
    !command.time
  ) {
    return [{ type: 'askHours', date: command.dates?.[0] ?? null }];
  }
  // A caller who has not heard the question cannot be answering it with a yes or no.
  return turn.isContinuation
    ? commands.filter(({ type }) => !['confirm', 'deny', 'greet'].includes(type))
    : commands;
}

/** Returns whether the commands had any effect. */
async function tryCommands(
  dialogue: Dialogue,
  question: Question,
  commands: Command[],
  utterance: string,
): Promise<boolean> {
  const previousState = structuredClone(dialogue.state);
  await applyCommands(dialogue, question, commands, utterance);
  const isGreeting = question.expectedAnswer === 'request' && hasCommand(commands, 'greet', 'setName');
  return isGreeting || dialogue.statements.length > 0 || !isDeepStrictEqual(dialogue.state, previousState);
}

function finishUnderstoodTurn(dialogue: Dialogue, text: string, commands: Command[]): void {
  const { state } = dialogue;
  // Words are getting through, so the key menus are no longer needed.
  state.canTranscribe = true;
  state.usesKeypad = false;
  const isNewRequest = !hasOnlyCommands(commands, 'confirm', 'deny', 'selectCustomer', 'switchLanguage');
  if (isNewRequest) state.unrecognizedRequest = null;
  quoteUncoveredWords(dialogue, text, commands);
}

export async function handleText(
  dialogue: Dialogue,
  question: Question,
  turn: AgentTextTurn,
  interpretation: Interpretation,
): Promise<void> {
  const { state } = dialogue;
  const { text, isContinuation } = turn;
  const commands = resolveCommands(dialogue, turn, interpretation.commands);
  const { openTopic, failureCount, language: previousLanguage } = state;
  state.openTopic = null;
  state.failureCount = 0;

  const language = findCommand(commands, 'switchLanguage')?.language ?? interpretation.language;
  const isLanguageEnabled = language !== null && dialogue.dealership.aiLanguages.includes(language);
  if (isLanguageEnabled && !state.unsupportedLanguage) switchLanguage(dialogue, language);

  if (hasCommand(commands, 'reportDanger')) return reportDanger(dialogue, text);
  if (!isContinuation) dismissAdvisedConcern(dialogue);
  respondToRisk(dialogue, text, interpretation.risk);
  if (hasCommand(commands, 'optOut')) await optOutOfTexts(dialogue, text);
  if (hasCommand(commands, 'repeat')) return dialogue.repeatStatements();
  if (hasCommand(commands, 'wait') && commands.length === 1) return waitForCaller(dialogue);
  const isMessage =
    question.expectedAnswer === 'message' && !hasCommand(commands, 'deny', 'abort', 'switchLanguage');
  if (isMessage && state.followUp) {
    recordMessage(dialogue, state.followUp, text);
    return offerBookingFromMessage(dialogue, commands);
  }
  if (language && !isLanguageEnabled && !state.unsupportedLanguage) {
    return takeMessageInOtherLanguage(dialogue, language, text);
  }

  const hasEffect = await tryCommands(dialogue, question, commands, text);
  const isLanguageChange = state.language !== previousLanguage || hasCommand(commands, 'switchLanguage');
  const hasUnrecognizedWords = isUnrecognized(question, text, { ...interpretation, commands });
  const isOpenPrompt = question.expectedAnswer === 'request';
  const canExtendMessage = openTopic === 'message' || (isContinuation && state.followUp !== null);
  if ((hasEffect || isLanguageChange) && !hasUnrecognizedWords)
    return finishUnderstoodTurn(dialogue, text, commands);
  if (canExtendMessage && splitWords(text).length >= MIN_MESSAGE_WORD_COUNT) {
    // A day or a vehicle in the rest of a message asks for no booking.
    if (isOpenPrompt) state.task = null;
    return extendMessage(dialogue, text);
  }
  if (hasUnrecognizedWords && question.onUnrecognized) return question.onUnrecognized(text);

  if (hasUnrecognizedWords && isOpenPrompt) await startClarification(dialogue, text);
  else quoteUncoveredWords(dialogue, text, commands);
  if (isContinuation) return dialogue.repeatStatements();
  state.failureCount = failureCount;
  await handleFailure(dialogue, question);
}
