import { findMatch, splitWords, TextScanner } from '../patterns.ts';
import type { Phrasebook } from '../phrasebook.ts';
import type { ConfirmationTopic } from '../types.ts';
import { getContentWords, isKnownWord, type Utterance } from '../utterance.ts';

export type Answer = 'yes' | 'no' | 'unsure';

/** In a longer reply, "okay" only opens the sentence: "okay, my shift ends at some point". */
const MAX_ACKNOWLEDGEMENT_WORD_COUNT = 4;

/** Approval counts only if it can be about nothing else: "good" is a yes, and "good question" is not. */
function isApproval(statement: string, phrasebook: Phrasebook): boolean {
  const scanner = new TextScanner(statement);
  const matches = scanner.consume(phrasebook.answers.approval);
  return (
    matches.length > 0 &&
    getContentWords(scanner.remainder, phrasebook).every(
      (word) => /\d/.test(word) || isKnownWord(word, phrasebook),
    )
  );
}

/**
 * Classifies the reply to an offer or a yes/no question. A false yes books an unwanted appointment, while a missed
 * one only repeats the question, so any doubt, negation or condition rules out a yes.
 */
export function classifyAnswer({ original, text, phrasebook }: Utterance): Answer | null {
  const { answers, intents } = phrasebook;
  if (answers.hedge.test(text)) return 'unsure';

  const scanner = new TextScanner(text);
  const hasNegativeIdiom = scanner.consume(answers.negativeIdiom).length > 0;
  if (answers.no.test(scanner.remainder)) return 'no';

  // "Good morning" approves nothing, and "I do not need anything else" rejects nothing.
  const isGoodbye = scanner.consume(intents.patterns.goodbye).length > 0;
  scanner.consume(intents.patterns.greeting);
  const question = findMatch(scanner.remainder, answers.questionStart);
  const wordCount = splitWords(scanner.remainder.replace(/[,_]/g, '')).length;
  // Without a question word, every word may belong to the question: "nine, right?".
  const isWholeQuestion = !question && original.includes('?');
  if (question || isWholeQuestion || isGoodbye || wordCount > MAX_ACKNOWLEDGEMENT_WORD_COUNT)
    scanner.consume(answers.acknowledgement);
  if (question) scanner.consume(answers.interjection);
  const statement = scanner.remainder.slice(0, question?.start);

  const hasYes = (findMatch(scanner.remainder, answers.yes)?.start ?? Infinity) < statement.length;
  if (answers.negation.test(statement)) return hasYes ? 'unsure' : 'no';
  if (answers.condition.test(statement)) return null;
  const hasApproval = !isWholeQuestion && isApproval(statement, phrasebook);
  return hasYes || hasNegativeIdiom || hasApproval ? 'yes' : null;
}

/** Classifies the reply to a yes/no question about `topic`. */
export function classifyConfirmation(
  utterance: Utterance,
  topic: ConfirmationTopic | undefined,
): Answer | null {
  const { text, phrasebook } = utterance;
  if (topic === 'safety' && phrasebook.safety.reassurance.test(text)) return 'yes';

  const answer = classifyAnswer(utterance);
  // After a yes, a negative statement may be the reason for cancelling, or more about the breakdown.
  const isAmbiguous = topic && answer === 'no' && findMatch(text, phrasebook.answers.yes)?.start === 0;
  return isAmbiguous ? 'unsure' : answer;
}

/** Classifies the reply to an open question, where "my horn does not work" is a request and not a no. */
export function classifyBareAnswer({ text, phrasebook }: Utterance): Answer | null {
  const { answers, intents } = phrasebook;
  if (answers.hedge.test(text)) return 'unsure';

  const scanner = new TextScanner(text);
  scanner.consume(answers.negativeIdiom, intents.patterns.goodbye);
  if (answers.politeRefusal.test(scanner.remainder) && !answers.condition.test(text)) return 'no';

  scanner.consume(intents.patterns.greeting);
  const hasNo = scanner.consume(answers.no, answers.dismissal).length > 0;
  scanner.consume(answers.acknowledgement);
  const hasYes = scanner.consume(answers.yes).length > 0;
  scanner.consume(answers.approval);
  if (getContentWords(scanner.remainder, phrasebook).length > 0) return null;
  if (hasNo) return 'no';
  return hasYes && !answers.negation.test(scanner.remainder) ? 'yes' : null;
}
