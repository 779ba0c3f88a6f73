import type { AgentReply } from '../agentSession.ts';
import type { PromptTranslator } from '../interpreter/promptTranslator.ts';
import type { PromptKey, SummaryKey } from './locale.ts';
import { BUILT_IN_LOCALES, getLocale, SOURCE_LANGUAGE } from './locales.ts';
import { formatPromptValues, type PromptValues } from './promptValues.ts';

export interface TemplatePrompt {
  key: PromptKey;
  values?: PromptValues;
  /** Overrides the dialogue's language, as the keypad's language menu does. */
  language?: string;
}

/** A template, or finished text in the dialogue's language, such as a manager's answer. */
export type Prompt = TemplatePrompt | { text: string; isFixed: boolean };

interface RenderOptions {
  language: string;
  today: string;
  translator: PromptTranslator | null;
}

const PLACEHOLDER = /\{(\w+)\}/g;
const FIXED_PLACEHOLDERS = new Set(['{dealership}', '{digit}', '{language}', '{service}']);
const UNINTERRUPTIBLE_PROMPTS = new Set<PromptKey>(['disclosure', 'emergency', 'safetyAdvice']);

/** Whether the prompt's text is the same on every call to a dealership. */
export function isFixedPrompt(prompt: Prompt): boolean {
  if ('text' in prompt) return prompt.isFixed;
  const placeholders = getLocale(SOURCE_LANGUAGE).prompts[prompt.key].match(PLACEHOLDER) ?? [];
  return placeholders.every((placeholder) => FIXED_PLACEHOLDERS.has(placeholder));
}

function fillTemplate(template: string, values: PromptValues, language: string, today: string): string {
  const placeholderTexts = formatPromptValues(values, language, today);
  return template.replace(PLACEHOLDER, (_match, name: string) => {
    const text = placeholderTexts[name];
    if (text === undefined) throw new Error(`No value for placeholder {${name}} in "${template}"`);
    return text;
  });
}

async function resolveTemplate(
  key: PromptKey,
  language: string,
  translator: PromptTranslator | null,
): Promise<{ template: string; language: string }> {
  const template = getLocale(language).prompts[key];
  if (BUILT_IN_LOCALES.has(language)) return { template, language };

  const translation = await translator?.translate(template, language);
  return translation ? { template: translation, language } : { template, language: SOURCE_LANGUAGE };
}

function splitSentences(text: string, language: string): string[] {
  const segments = new Intl.Segmenter(language, { granularity: 'sentence' }).segment(text);
  return [...segments].map(({ segment }) => segment.trim()).filter(Boolean);
}

async function renderPrompt(prompt: Prompt, options: RenderOptions): Promise<AgentReply[]> {
  if ('text' in prompt) {
    const { language } = options;
    return splitSentences(prompt.text, language).map((text) => ({ text, language, isFixed: prompt.isFixed }));
  }

  const { key, values = {} } = prompt;
  const requestedLanguage = prompt.language ?? options.language;
  const { template, language } = await resolveTemplate(key, requestedLanguage, options.translator);
  const reply = {
    text: fillTemplate(template, values, language, options.today),
    language,
    isFixed: isFixedPrompt(prompt),
  };
  return [UNINTERRUPTIBLE_PROMPTS.has(key) ? { ...reply, isUninterruptible: true } : reply];
}

export async function renderPrompts(prompts: Prompt[], options: RenderOptions): Promise<AgentReply[]> {
  const replies = await Promise.all(prompts.map((prompt) => renderPrompt(prompt, options)));
  return replies.flat();
}

export function renderSummary(
  key: SummaryKey,
  values: PromptValues,
  language: string,
  today: string,
): string {
  const summaryLanguage = BUILT_IN_LOCALES.has(language) ? language : SOURCE_LANGUAGE;
  return fillTemplate(getLocale(summaryLanguage).summaries[key], values, summaryLanguage, today);
}

/** The built-in prompts that have no placeholders, so that their audio can be synthesized in advance. */
export function listFixedReplies(): AgentReply[] {
  return [...BUILT_IN_LOCALES].flatMap(([language, locale]) =>
    Object.values(locale.prompts)
      .filter((template) => !template.includes('{'))
      .map((text) => ({ text, language, isFixed: true })),
  );
}
