import type { Phrasebook } from '../../interpreter/phrasebook.ts';
import { answers } from './phrases/answers.ts';
import { intents } from './phrases/intents.ts';
import { safety } from './phrases/safety.ts';
import { dates, schedule, times } from './phrases/schedule.ts';
import { topics } from './phrases/topics.ts';
import { identity, vocabulary } from './phrases/vocabulary.ts';

export const englishPhrasebook: Phrasebook = {
  language: 'en',
  vocabulary,
  identity,
  intents,
  answers,
  dates,
  times,
  schedule,
  topics,
  safety,
};
