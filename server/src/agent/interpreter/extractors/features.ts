import { LRUCache } from 'lru-cache';
import { TextScanner } from '../patterns.ts';
import type { ServiceConcept } from '../phrasebook.ts';
import { PHRASEBOOKS } from '../phrasebooks.ts';
import { createUtterance, getContentWords, type Utterance } from '../utterance.ts';

/** What a text is about, in a form that can be compared across phrasings and languages. */
export interface Features {
  /** In spoken order. */
  serviceConcepts: string[];
  questionTopics: string[];
  isAboutPrice: boolean;
  /** Stems of the content words that belong to no concept or topic. */
  stems: string[];
}

/** Truncation stands in for a stemmer, and also equates cognates such as "ceramic" and "cerámico". */
const STEM_LENGTH = 5;

/** These yield to a specific concept: a "brake inspection" is about brakes. */
const GENERAL_CONCEPTS: string[] = ['diagnostic', 'inspection', 'maintenance'] satisfies ServiceConcept[];

function consumeConcepts(scanner: TextScanner, patterns: Record<string, RegExp>): string[] {
  const matches = Object.entries(patterns).flatMap(([concept, pattern]) =>
    scanner.consume(pattern).map(({ start }) => ({ concept, start })),
  );
  return [...new Set(matches.sort((a, b) => a.start - b.start).map(({ concept }) => concept))];
}

export function extractFeatures({ text, phrasebook }: Utterance): Features {
  const scanner = new TextScanner(text);
  const questionTopics = consumeConcepts(scanner, phrasebook.topics.questions);
  const concepts = consumeConcepts(scanner, phrasebook.topics.services);
  const specificConcepts = concepts.filter((concept) => !GENERAL_CONCEPTS.includes(concept));
  const isAboutPrice = scanner.consume(phrasebook.intents.patterns.price).length > 0;
  return {
    serviceConcepts: specificConcepts.length > 0 ? specificConcepts : concepts,
    questionTopics,
    isAboutPrice,
    stems: getContentWords(scanner.remainder, phrasebook).map((word) => word.slice(0, STEM_LENGTH)),
  };
}

const labelFeatureCache = new LRUCache<string, Features>({
  max: 5000,
  // The label's language is the one whose phrasebook leaves the fewest words unexplained.
  memoMethod: (label) =>
    PHRASEBOOKS.map((phrasebook) => extractFeatures(createUtterance(label, phrasebook))).reduce(
      (best, features) => (features.stems.length < best.stems.length ? features : best),
    ),
});

/** Returns the features of a service name or question that a manager wrote, in any built-in language. */
export function getLabelFeatures(label: string): Features {
  return labelFeatureCache.memo(label);
}

export function countShared(labelValues: string[], utteranceValues: string[]): number {
  return labelValues.filter((value) => utteranceValues.includes(value)).length;
}

/** Like `countShared`, but a stem also matches itself plus one letter: "tint" and "tinte(d)". */
export function countSharedStems(labelStems: string[], utteranceStems: string[]): number {
  const isInflection = (stem: string, base: string): boolean =>
    base.length >= 3 && stem.slice(0, -1) === base;
  return labelStems.filter((labelStem) =>
    utteranceStems.some(
      (stem) => stem === labelStem || isInflection(stem, labelStem) || isInflection(labelStem, stem),
    ),
  ).length;
}
