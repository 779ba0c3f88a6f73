import { maxBy } from 'es-toolkit';
import { maskSpan, splitWords, TextScanner } from '../patterns.ts';
import type { Command, InterpreterContext } from '../types.ts';
import { normalizeName, type Utterance } from '../utterance.ts';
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

function isServiceExpected({ expectedAnswer }: InterpreterContext): boolean {
  return expectedAnswer === 'request' || expectedAnswer === 'service';
}

/** Returns the id of the service type that the utterance names or describes. */
export function findServiceTypeId(utterance: Utterance, context: InterpreterContext): string | undefined {
  const { text, phrasebook } = utterance;
  const request = extractFeatures(maskRejectedServices(utterance));
  // Half of a name is enough ("the coating"), except in a symptom: a broken window needs no "Window tint".
  const minStemShare = isServiceExpected(context) && !phrasebook.topics.symptom.test(text) ? 0.5 : 1;
  const scoredTypes = context.serviceTypes
    .map(({ id, name }) => ({ id, score: scoreServiceType(getLabelFeatures(name), request, minStemShare) }))
    .filter(({ score }) => score > 0);
  if (scoredTypes.length > 0 || request.serviceConcepts.length === 0)
    return maxBy(scoredTypes, ({ score }) => score)?.id;

  // A one-word answer picks the type with that word in its name: "tires" for "Tire rotation".
  return context.serviceTypes.find(
    ({ name }) => countSharedStems(splitWords(normalizeName(name)), [text]) > 0,
  )?.id;
}

/** Maps a named service or a symptom to a service type, and anything else about the vehicle to the diagnostic type. */
export function extractService(utterance: Utterance, context: InterpreterContext): Command | null {
  const conceptCount = extractFeatures(maskRejectedServices(utterance)).serviceConcepts.length;
  const hasSymptom = utterance.phrasebook.topics.symptom.test(utterance.text);
  const isAdditional = hasIntent(utterance, 'additionalService');

  const serviceTypeId = findServiceTypeId(utterance, context);
  if (serviceTypeId) {
    return {
      type: 'setService',
      serviceTypeId,
      notes: hasSymptom || conceptCount > 1 ? utterance.original : null,
      isAdditional,
    };
  }

  // In reply to an offer, "that is not working for me" is no symptom.
  if (conceptCount === 0 && !(hasSymptom && isServiceExpected(context))) return null;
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
