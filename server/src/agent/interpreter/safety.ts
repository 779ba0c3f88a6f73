import { sumBy } from 'es-toolkit';
import { findCommand, hasOnlyCommands } from '../commands.ts';
import { DETAIL_COMMANDS, listUnexplainedWords } from './coverage.ts';
import { hasUnnegatedMatch } from './extractors/intents.ts';
import { splitWords, TextScanner } from './patterns.ts';
import { type RiskSignal, SEVERE_SIGNALS, SIGNALS_BY_WEIGHT } from './riskSignals.ts';
import type { Command, InterpreterContext, Risk } from './types.ts';
import { isUnfinished, type Utterance } from './utterance.ts';

/** A severe signal and one more that supports it. */
const MIN_DANGER_SCORE = 4;
/** Each unfamiliar word weighs 1, up to this total, so that a long but plainly routine story gets no advice. */
const MAX_UNFAMILIAR_WORD_WEIGHT = 2;
/** Fewer words are more likely a recognizer error or a bare answer than a description. */
const MIN_DESCRIPTION_WORD_COUNT = 4;

function hasSignal(utterance: Utterance, signal: RiskSignal): boolean {
  return hasUnnegatedMatch(utterance, utterance.phrasebook.safety.signals[signal]);
}

function getRiskScore(utterance: Utterance): number {
  return sumBy(
    SIGNALS_BY_WEIGHT,
    ([weight, signals]) => weight * signals.filter((signal) => hasSignal(utterance, signal)).length,
  );
}

export function reportsDanger(utterance: Utterance): boolean {
  return (
    hasUnnegatedMatch(utterance, utterance.phrasebook.safety.danger) ||
    getRiskScore(utterance) >= MIN_DANGER_SCORE
  );
}

/** Tests for a symptom or an unknown request, as opposed to a request that is understood to be something else. */
function mayDescribeProblem(utterance: Utterance, commands: Command[], context: InterpreterContext): boolean {
  return (
    (context.expectedAnswer === 'request' || context.expectedAnswer === 'service') &&
    splitWords(utterance.text).length >= MIN_DESCRIPTION_WORD_COUNT &&
    hasOnlyCommands(commands, 'startFlow', 'requestStaff', ...DETAIL_COMMANDS) &&
    (findCommand(commands, 'requestStaff')?.reason ?? 'question') === 'question' &&
    (findCommand(commands, 'startFlow')?.flow ?? 'book') === 'book'
  );
}

function countUnfamiliarWords(
  utterance: Utterance,
  commands: Command[],
  context: InterpreterContext,
): number {
  const { safety, topics } = utterance.phrasebook;
  const routineSignals = SIGNALS_BY_WEIGHT.flatMap(([weight, signals]) => (weight < 0 ? signals : []));
  const scanner = new TextScanner(utterance.numericText);
  scanner.consume(topics.symptom, ...routineSignals.map((signal) => safety.signals[signal]));
  const remainingWords = splitWords(scanner.remainder);
  return listUnexplainedWords(utterance, commands, context).filter(
    (word) => remainingWords.includes(word) && !safety.harmlessWord.test(word),
  ).length;
}

/** Ordinary faults have a small vocabulary and emergencies do not, so a description must show that it is routine. */
export function assessRisk(utterance: Utterance, commands: Command[], context: InterpreterContext): Risk {
  const hasSevereSignal = SEVERE_SIGNALS.some((signal) => hasSignal(utterance, signal));
  if (hasSevereSignal && !hasSignal(utterance, 'pastEvent')) return 'hinted';
  if (!mayDescribeProblem(utterance, commands, context)) return 'none';

  const score = getRiskScore(utterance);
  if (score > 0) return 'hinted';
  if (isUnfinished(utterance)) return 'none';

  const unfamiliarWordCount = countUnfamiliarWords(utterance, commands, context);
  return score + Math.min(unfamiliarWordCount, MAX_UNFAMILIAR_WORD_WEIGHT) > 0 ? 'unknown' : 'none';
}
