import { maskSpan, TextScanner } from '../patterns.ts';
import type { Command, InterpreterContext } from '../types.ts';
import type { Utterance } from '../utterance.ts';
import {
  countShared,
  countSharedStems,
  extractFeatures,
  type Features,
  getLabelFeatures,
} from './features.ts';
import { hasIntent } from './intents.ts';

/** Returns 0 when the service type does not fit. */
function scoreServiceType(label: Features, request: Features, minStemShare: number): number {
  const conceptCount = countShared(label.serviceConcepts, request.serviceConcepts);
  const stemCount = countSharedStems(label.stems, request.stems);
  const featureCount = label.serviceConcepts.length + label.stems.length;
  const share = (conceptCount + stemCount) / Math.max(featureCount, 1);
  if (conceptCount === 0 && share < minStemShare) return 0;

  // Among types that fit equally well, the one that the caller named first wins.
  const isNamedFirst = label.serviceConcepts.includes(request.serviceConcepts[0] ?? '');
  return conceptCount + stemCount + share + (isNamedFirst ? 0.1 : 0);
}

/** Masks the services that the caller rules out: "not an oil change, the brakes". */
function maskRejectedServices(utterance: Utterance): Utterance {
  const { text, phrasebook } = utterance;
  const rejections = new TextScanner(text)
    .consume(...Object.values(phrasebook.topics.services))
    .filter(({ start }) => phrasebook.intents.negationPrefix.test(text.slice(0, start)));
  return { ...utterance, text: rejections.reduce(maskSpan, text) };
}

/** Maps a named service or a symptom to a service type, and anything else about the vehicle to the diagnostic type. */
export function extractService(utterance: Utterance, context: InterpreterContext): Command | null {
  const request = extractFeatures(maskRejectedServices(utterance));
  const hasSymptom = utterance.phrasebook.topics.symptom.test(utterance.text);
  const isAdditional = hasIntent(utterance, 'additionalService');
  // Half of a name is enough ("the coating"), except in a symptom: a broken window needs no "Window tint".
  const isServiceExpected = context.expectedAnswer === 'request' || context.expectedAnswer === 'service';
  const minStemShare = isServiceExpected && !hasSymptom ? 0.5 : 1;

  const [bestMatch] = context.serviceTypes
    .map(({ id, name }) => ({ id, score: scoreServiceType(getLabelFeatures(name), request, minStemShare) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  if (bestMatch) {
    const hasDetails = hasSymptom || request.serviceConcepts.length > 1;
    return {
      type: 'setService',
      serviceTypeId: bestMatch.id,
      notes: hasDetails ? utterance.original : null,
      isAdditional,
    };
  }

  // In reply to an offer, "that is not working for me" is no symptom.
  if (request.serviceConcepts.length === 0 && !(hasSymptom && isServiceExpected)) return null;
  const diagnosticType = context.serviceTypes.find(({ name }) =>
    getLabelFeatures(name).serviceConcepts.includes('diagnostic'),
  );
  return {
    type: 'setService',
    serviceTypeId: diagnosticType?.id ?? null,
    notes: utterance.original,
    isAdditional,
  };
}
