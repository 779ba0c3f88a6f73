import { englishPhrasebook } from '../locales/en/phrases.ts';
import { spanishPhrasebook } from '../locales/es/phrases.ts';
import { frenchPhrasebook } from '../locales/fr/phrases.ts';
import type { Phrasebook } from './phrasebook.ts';

export const PHRASEBOOKS: Phrasebook[] = [englishPhrasebook, spanishPhrasebook, frenchPhrasebook];

export const BUILT_IN_LANGUAGES: string[] = PHRASEBOOKS.map((phrasebook) => phrasebook.language);
