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

/** Masks the services that the caller names without asking for them: "not an oil change", "it leaks since the oil change". */
function maskUnrequestedServices(utterance: Utterance): Utterance {
  const { text, phrasebook } = utterance;
  const { services, symptom, pastServicePrefix } = phrasebook.topics;
  const prefixes = [phrasebook.intents.negationPrefix, ...(symptom.test(text) ? [pastServicePrefix] : [])];
  const mentions = new TextScanner(text)
    .consume(...Object.values(services))
    .filter(({ start }) => prefixes.some((prefix) => prefix.test(text.slice(0, start))));
  return { ...utterance, text: mentions.reduce(maskSpan, text) };
}

function isServiceExpected({ expectedAnswer }: InterpreterContext): boolean {
  return expectedAnswer === 'request' || expectedAnswer === 'service';
}

/** Returns the id of the service type that the utterance names or describes. */
export function findServiceTypeId(utterance: Utterance, context: InterpreterContext): string | undefined {
  const { text, phrasebook } = utterance;
  const request = extractFeatures(maskUnrequestedServices(utterance));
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

export function findDiagnosticTypeId(serviceTypes: InterpreterContext['serviceTypes']): string | null {
  return (
    serviceTypes.find(({ name }) => getLabelFeatures(name).serviceConcepts.includes('diagnostic'))?.id ?? null
  );
}

/** Maps a named service or a symptom to a service type, and anything else about the vehicle to the diagnostic type. */
export function extractService(utterance: Utterance, context: InterpreterContext): Command | null {
  const conceptCount = extractFeatures(maskUnrequestedServices(utterance)).serviceConcepts.length;
  const hasSymptom = utterance.phrasebook.topics.symptom.test(utterance.text);
  const serviceTypeId = findServiceTypeId(utterance, context);
  // Midway through a booking, "the wipers are worn" adds to the service and does not replace it.
  const isAside =
    !isServiceExpected(context) && (hasSymptom || !serviceTypeId) && !hasIntent(utterance, 'correction');
  const isAdditional = isAside || hasIntent(utterance, 'additionalService');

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
  return {
    type: 'setService',
    serviceTypeId: findDiagnosticTypeId(context.serviceTypes),
    notes: utterance.original,
    isAdditional,
  };
}
