import { sumBy } from 'es-toolkit';
import { findCommand, hasOnlyCommands } from '../commands.ts';
import { DETAIL_COMMANDS, hasUnexplainedWords } from './coverage.ts';
import { hasUnnegatedMatch } from './extractors/intents.ts';
import { splitWords } from './patterns.ts';
import { type RiskSignal, SEVERE_SIGNALS, SIGNALS_BY_WEIGHT } from './riskSignals.ts';
import type { Command, InterpreterContext, Risk } from './types.ts';
import { isUnfinished, type Utterance } from './utterance.ts';

/** A severe signal and one more that supports it. */
const MIN_DANGER_SCORE = 4;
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
    hasOnlyCommands(commands, 'startFlow', ...DETAIL_COMMANDS) &&
    (findCommand(commands, 'startFlow')?.flow ?? 'book') === 'book'
  );
}

/** Ordinary faults have a small vocabulary and emergencies do not, so a description must show that it is routine. */
export function assessRisk(utterance: Utterance, commands: Command[], context: InterpreterContext): Risk {
  const hasSevereSignal = SEVERE_SIGNALS.some((signal) => hasSignal(utterance, signal));
  if (hasSevereSignal && !hasSignal(utterance, 'pastEvent')) return 'hinted';
  if (!mayDescribeProblem(utterance, commands, context)) return 'none';

  const score = getRiskScore(utterance);
  if (score > 0) return 'hinted';
  const isUnknown =
    score === 0 && !isUnfinished(utterance) && hasUnexplainedWords(utterance, commands, context);
  return isUnknown ? 'unknown' : 'none';
}
