import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { ChatClient } from './llm/chatClient.ts';

const MAX_CACHED_TRANSLATIONS = 10_000;
const PLACEHOLDER = /\{[^{}]*\}/g;

const INSTRUCTIONS = `You translate what a car dealership's phone assistant says to a customer.
The user message is JSON. Translate its "text" into "targetLanguage", in a polite, spoken register.
Copy every placeholder in braces, such as {service}, exactly. Add nothing.
Reply with JSON: {"translation": "..."}.`;

const TranslationSchema = z.object({ translation: z.string().trim().min(1).max(1000) });

export interface PromptTranslator {
  /** Resolves to null when the endpoint fails or alters a placeholder. Only successes are cached. */
  translate(template: string, language: string): Promise<string | null>;
}

function listPlaceholders(template: string): string {
  return (template.match(PLACEHOLDER) ?? []).sort().join(' ');
}

export function createPromptTranslator(chatClient: ChatClient, logger: Logger): PromptTranslator {
  const languageNames = new Intl.DisplayNames('en', { type: 'language' });
  const cache = new LRUCache<string, string, { template: string; language: string }>({
    max: MAX_CACHED_TRANSLATIONS,
    async fetchMethod(_key, _staleValue, { context: { template, language } }) {
      const { translation } = await chatClient.complete({
        instructions: INSTRUCTIONS,
        input: { targetLanguage: languageNames.of(language), text: template },
        outputName: 'translation',
        outputSchema: TranslationSchema,
      });
      if (listPlaceholders(translation) !== listPlaceholders(template)) {
        throw new Error(`The translation does not keep the placeholders "${listPlaceholders(template)}"`);
      }
      return translation;
    },
  });

  return {
    async translate(template, language) {
      try {
        return await cache.forceFetch(`${language}:${template}`, { context: { template, language } });
      } catch (error) {
        logger.warn({ err: error, language }, 'Prompt translation failed');
        return null;
      }
    },
  };
}
