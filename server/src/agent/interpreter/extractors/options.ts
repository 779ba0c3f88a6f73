import { TextScanner } from '../patterns.ts';
import { getContentWords, type Utterance } from '../utterance.ts';

function convertToIndex(position: number, optionCount: number): number | null {
  return Number.isInteger(position) && position >= 1 && position <= optionCount ? position - 1 : null;
}

/** Finds a choice by position among `optionCount` spoken options: "the second one", "the last". */
export function findOptionIndex({ numericText, phrasebook }: Utterance, optionCount: number): number | null {
  const { options, negationPrefix, negationSuffix } = phrasebook.schedule;
  const scanner = new TextScanner(numericText);
  const choice = scanner
    .consume(...options)
    .sort((a, b) => a.start - b.start)
    .findLast(
      ({ start, end }) =>
        !negationPrefix.test(numericText.slice(0, start)) && !negationSuffix.test(numericText.slice(end)),
    );
  if (!choice) return null;

  const { position, middle, last } = choice.groups;
  if (last) return convertToIndex(optionCount, optionCount);
  return convertToIndex(middle ? (optionCount + 1) / 2 : Number(position ?? 1), optionCount);
}

/** Finds a choice that is only a number: "two, please". */
export function findBareNumberIndex(
  { numericText, phrasebook }: Utterance,
  optionCount: number,
): number | null {
  const [word, ...otherWords] = getContentWords(numericText, phrasebook);
  const isClockTime = phrasebook.times.clockTimes.some((pattern) => pattern.test(numericText));
  const isBareNumber = otherWords.length === 0 && phrasebook.times.bareHour.test(numericText);
  return isBareNumber && !isClockTime ? convertToIndex(Number(word), optionCount) : null;
}
