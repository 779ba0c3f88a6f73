import { eld } from 'eld/small';
import { hasCommand } from '../commands.ts';
import { splitWords } from './patterns.ts';
import { BUILT_IN_LANGUAGES, PHRASEBOOKS } from './phrasebooks.ts';
import type { Command, InterpreterContext } from './types.ts';
import { createUtterance, isKnownWord, normalizeName, type Utterance } from './utterance.ts';

/** Shorter utterances, such as "OK" or "no", belong to several languages. */
const MIN_WORD_COUNT = 4;
/** How far the statistical detector must favor a language that has no phrasebook over those that have one. */
const MIN_SCORE_MARGIN = 0.05;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Single letters are skipped, because a spelled name would otherwise look French. */
function countKnownWords({ text, phrasebook }: Utterance): number {
  return splitWords(text).filter((word) => word.length > 1 && isKnownWord(word, phrasebook)).length;
}

function hasNameIntroduction(text: string): boolean {
  const words = normalizeName(text);
  return PHRASEBOOKS.some(({ identity }) =>
    [identity.nameIntroduction, identity.weakNameIntroduction, identity.nameAnswerPrefix].some((pattern) =>
      pattern.test(words),
    ),
  );
}

/** Reads `text` in the built-in languages that know most of its words. The current language leads among equals. */
export function listLikelyReadings(text: string, context: InterpreterContext): Utterance[] {
  const readings = PHRASEBOOKS.map((phrasebook) => {
    const utterance = createUtterance(text, phrasebook);
    const isCurrent = phrasebook.language === context.language;
    // One foreign-looking word in a name, as in "Al Green", is no reason to read it in another language.
    const nameAllowance =
      isCurrent && context.expectedAnswer === 'name' && !hasNameIntroduction(text) ? 1 : 0;
    return { utterance, isCurrent, score: countKnownWords(utterance) + nameAllowance };
  });
  const maxScore = Math.max(...readings.map(({ score }) => score));
  return readings
    .filter(({ score }) => score === maxScore)
    .sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent))
    .map(({ utterance }) => utterance);
}

/** Tests for enough words to tell a language, not counting numbers, letters and the names in `commands`. */
export function hasLanguageEvidence(text: string, commands: Command[]): boolean {
  if (hasCommand(commands, 'selectCustomer')) return false;
  const names = commands.flatMap((command) => {
    if (command.type === 'setName') return [command.name];
    return command.type === 'setVehicle' ? [command.make, command.model] : [];
  });
  const nameWords = splitWords(normalizeName(names.join(' ')));
  const words = [...wordSegmenter.segment(text)].filter(
    ({ segment, isWordLike }) =>
      isWordLike && !/^(\d|[a-z]$)/i.test(segment) && !nameWords.includes(normalizeName(segment)),
  );
  return words.length >= MIN_WORD_COUNT;
}

/** Returns the language of the utterance, which may be one without a phrasebook, or null if the evidence conflicts. */
export function detectLanguage(utterance: Utterance, readings: Utterance[]): string | null {
  const result = eld.detect(utterance.original);
  const scores = result.getScores();
  const { language } = utterance.phrasebook;
  if (result.language === language) return language;

  const knownShare = countKnownWords(utterance) / splitWords(utterance.original).length;
  const margin =
    (scores[result.language] ?? 0) - Math.max(...BUILT_IN_LANGUAGES.map((code) => scores[code] ?? 0));
  const isEquallyLikely = readings.some(({ phrasebook }) => phrasebook.language === result.language);
  if (isEquallyLikely && knownShare > 0 && result.isReliable()) return result.language;
  if (result.isReliable() && margin >= MIN_SCORE_MARGIN && knownShare <= 0.5) return result.language;
  return knownShare >= 0.5 ? language : null;
}
