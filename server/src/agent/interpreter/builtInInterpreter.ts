import { findCommand, hasCommand } from '../commands.ts';
import { isCompleteAnswer } from './completeness.ts';
import { lacksRequest } from './coverage.ts';
import { extractCommands } from './extractCommands.ts';
import { hasIntent } from './extractors/intents.ts';
import { detectLanguage, hasLanguageEvidence, listLikelyReadings } from './languageDetection.ts';
import { BUILT_IN_LANGUAGES, PHRASEBOOKS } from './phrasebooks.ts';
import { assessRisk } from './safety.ts';
import type { Interpretation, Interpreter, InterpreterContext } from './types.ts';
import { createUtterance } from './utterance.ts';

/** About a minute of speech. The rest of a longer utterance is ignored, which bounds the work per turn. */
export const MAX_UTTERANCE_LENGTH = 1000;

/** "Cambio de aceite" is too short for statistics, but it is a request in only one phrasebook. */
function detectShortRequestLanguage(text: string, context: InterpreterContext): string | null {
  if (context.expectedAnswer !== 'request') return null;
  const [phrasebook, ...otherPhrasebooks] = PHRASEBOOKS.filter((candidate) => {
    const utterance = createUtterance(text, candidate);
    const { commands } = extractCommands(utterance, context);
    return (
      hasIntent(utterance, 'nativeGreeting') ||
      hasCommand(commands, 'startFlow', 'askHours', 'askRepairStatus', 'askAppointment', 'optOut') ||
      hasIntent(utterance, 'sales')
    );
  });
  return phrasebook && otherPhrasebooks.length === 0 ? phrasebook.language : null;
}

/** Interprets an utterance with the phrasebooks alone. */
export function interpretUtterance(rawText: string, context: InterpreterContext): Interpretation {
  const text = rawText.slice(0, MAX_UTTERANCE_LENGTH).normalize('NFC').trim();
  const readings = listLikelyReadings(text, context);
  const results = readings.map((utterance) => ({
    utterance,
    ...extractCommands(utterance, context),
  }));
  const { utterance, commands, isHedged } = results.reduce((best, result) =>
    best.commands.length === 0 && !best.isHedged && result.commands.length > 0 ? result : best,
  );

  const language =
    (hasLanguageEvidence(text, commands) ? detectLanguage(utterance, readings) : null) ??
    detectShortRequestLanguage(text, context);
  // Words that another language shares with a built-in one give unreliable commands, but danger is never dropped.
  if (language && !BUILT_IN_LANGUAGES.includes(language) && !hasCommand(commands, 'reportDanger')) {
    return { commands: [], language, isUnsure: true, risk: 'none', isComplete: false };
  }

  // An unmatched question may be a rewording of one that the manager has answered.
  const isUnmatchedQuestion =
    commands.length === 1 && findCommand(commands, 'requestStaff')?.reason === 'question';
  const risk = assessRisk(utterance, commands, context);
  const isUnsure =
    risk !== 'none' ||
    lacksRequest(utterance, commands, context) ||
    isUnmatchedQuestion ||
    (commands.length === 0 && context.expectedAnswer !== 'message');
  return {
    commands,
    language,
    isUnsure,
    risk,
    isComplete: !isHedged && isCompleteAnswer(utterance, commands, context),
  };
}

export function createBuiltInInterpreter(): Interpreter {
  return { interpret: (text, context) => Promise.resolve(interpretUtterance(text, context)) };
}
