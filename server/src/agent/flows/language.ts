import type { Dialogue } from '../dialogue.ts';
import type { Prompt } from '../prompts/renderPrompts.ts';
import type { KeyOption } from '../question.ts';
import { takeMessage } from './followUp.ts';

const LANGUAGE_DIGITS = ['9', '8', '7', '6'];

export function switchLanguage(dialogue: Dialogue, language: string): void {
  const { state } = dialogue;
  // A caller who never spoke the opening language may not have understood the disclosure.
  if (language !== state.language && !state.isLanguageConfirmed) dialogue.needsDisclosure = true;
  state.language = language;
  state.isLanguageConfirmed = true;
}

export function takeMessageInOtherLanguage(dialogue: Dialogue, language: string, utterance: string): void {
  dialogue.state.unsupportedLanguage = language;
  dialogue.say('unsupportedLanguage');
  dialogue.addSummary('unsupportedLanguage', { language, text: utterance });
  takeMessage(dialogue, 'unsupportedLanguage');
}

/** Each option is announced in its own language, until the caller has settled on one. */
export function listLanguageOptions(dialogue: Dialogue): KeyOption[] {
  const { state } = dialogue;
  const otherLanguages = dialogue.dealership.aiLanguages.filter((language) => language !== state.language);
  return LANGUAGE_DIGITS.flatMap((digit, index) => {
    const language = otherLanguages[index];
    if (!language) return [];
    const prompt: Prompt = { key: 'keyLanguage', values: { language }, language };
    return {
      digit,
      prompt: state.isLanguageConfirmed ? undefined : prompt,
      onSelect: () => switchLanguage(dialogue, language),
    };
  });
}
