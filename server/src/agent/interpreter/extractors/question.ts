import type { InterpreterContext } from '../types.ts';
import type { Utterance } from '../utterance.ts';
import {
  countShared,
  countSharedStems,
  extractFeatures,
  type Features,
  getLabelFeatures,
} from './features.ts';
import { hasIntent } from './intents.ts';

interface QuestionMatch {
  id: string;
  /** True when the question names a service, so naming it is no request to book it. */
  isAboutService: boolean;
}

/** Returns 0 when the manager's answer would not answer the caller. */
function scoreQuestion(label: Features, request: Features, isQuestion: boolean): number {
  // The price of an oil change answers neither "how much are brakes" nor "I need an oil change".
  const conceptCount = countShared(label.serviceConcepts, request.serviceConcepts);
  if (conceptCount < label.serviceConcepts.length) return 0;

  const topicCount = countShared(label.questionTopics, request.questionTopics);
  const stemCount = countSharedStems(label.stems, request.stems);
  const stemShare = label.stems.length > 0 ? stemCount / label.stems.length : 1;
  const matchesWording =
    isQuestion &&
    label.isAboutPrice === request.isAboutPrice &&
    stemShare >= 0.5 &&
    conceptCount + stemCount > 0;
  const isMatch = label.questionTopics.length > 0 ? topicCount > 0 : matchesWording;
  return isMatch ? topicCount + conceptCount + stemCount + stemShare : 0;
}

/** Finds the manager's question that the caller is asking, in any wording or built-in language. */
export function findQuestion(
  utterance: Utterance,
  questions: InterpreterContext['questions'],
): QuestionMatch | null {
  const request = extractFeatures(utterance);
  const isQuestion = request.isAboutPrice || hasIntent(utterance, 'question');
  const [bestMatch] = questions
    .flatMap(({ id, phrasings }) => phrasings.map((phrasing) => ({ id, label: getLabelFeatures(phrasing) })))
    .map(({ id, label }) => ({ id, label, score: scoreQuestion(label, request, isQuestion) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  return bestMatch ? { id: bestMatch.id, isAboutService: bestMatch.label.serviceConcepts.length > 0 } : null;
}
