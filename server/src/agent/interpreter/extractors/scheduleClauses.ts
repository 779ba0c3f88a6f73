import { findMatch, splitWords, type TextScanner } from '../patterns.ts';
import type { Phrasebook, SchedulePhrases } from '../phrasebook.ts';
import type { InterpreterContext } from '../types.ts';
import { consumeDates, type DayMention, type DayRangeMention } from './dates.ts';
import { type ClockTimeMention, consumeTimes, type PeriodMention } from './times.ts';

const BOUNDS = ['from', 'until', 'after', 'before'] as const;

export type Mention = (DayMention | DayRangeMention | ClockTimeMention | PeriodMention) & {
  bound?: (typeof BOUNDS)[number];
};

/** Days and times that are accepted or rejected together: "not Monday or Tuesday", "Friday at ten". */
export interface ScheduleClause {
  mentions: Mention[];
  isNegated: boolean;
}

/** Extends `mention` over a preceding "after", "before", "from" or "until". */
function attachBound(mention: Mention, text: string, phrases: SchedulePhrases): Mention {
  for (const bound of BOUNDS) {
    const prefix = findMatch(text.slice(0, mention.start), phrases[`${bound}Prefix`]);
    if (prefix) return { ...mention, bound, start: prefix.start };
  }
  return mention;
}

function continuesClause(
  clause: Mention[],
  mention: Mention,
  text: string,
  phrases: SchedulePhrases,
): boolean {
  const gapWords = splitWords(text.slice(clause.at(-1)?.end, mention.start));
  if (!gapWords.every((word) => phrases.connectors.has(word) || phrases.conjunctions.has(word))) return false;

  // A second day with no conjunction is a correction: "not Monday Wednesday".
  const repeatsKind = clause.some(({ kind, bound }) => kind === mention.kind && bound === mention.bound);
  return !repeatsKind || gapWords.some((word) => phrases.conjunctions.has(word));
}

/** Consumes the days and times in the scanner's text and groups them into clauses, in spoken order. */
export function consumeScheduleClauses(
  scanner: TextScanner,
  phrasebook: Phrasebook,
  context: InterpreterContext,
): ScheduleClause[] {
  const text = scanner.remainder;
  const phrases = phrasebook.schedule;
  const isTimeExpected = context.expectedAnswer === 'schedule' || context.offeredSlots.length > 0;
  const mentions = [
    ...consumeDates(scanner, phrasebook.dates, context),
    ...consumeTimes(scanner, phrasebook.times, isTimeExpected),
  ]
    .map((mention) => attachBound(mention, scanner.remainder, phrases))
    .sort((a, b) => a.start - b.start);

  const clauses: Mention[][] = [];
  for (const mention of mentions) {
    const clause = clauses.at(-1);
    if (clause && continuesClause(clause, mention, text, phrases)) clause.push(mention);
    else clauses.push([mention]);
  }

  // One negation serves one clause: in "Monday does not work Wednesday does", Wednesday is accepted.
  let consumedLength = 0;
  return clauses.map((clause) => {
    const hasPrefix = phrases.negationPrefix.test(text.slice(consumedLength, clause[0]?.start));
    const clauseEnd = clause.at(-1)?.end ?? 0;
    const suffix = findMatch(text.slice(clauseEnd), phrases.negationSuffix);
    if (suffix) consumedLength = clauseEnd + suffix.end;
    return { mentions: clause, isNegated: hasPrefix || suffix !== null };
  });
}
