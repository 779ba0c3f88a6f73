import type { Dialogue } from '../dialogue.ts';
import type { Question } from '../question.ts';

/** The disclosure precedes a manager's greeting, so that no setting can remove or delay it. */
export function greetCaller(dialogue: Dialogue, firstQuestion: Question): void {
  const { dealership, state } = dialogue;
  const greeting =
    state.language === dealership.language
      ? dealership.aiGreeting
      : dealership.aiGreetingTranslations[state.language];

  dialogue.say(greeting ? 'hello' : 'welcome', { dealership: dealership.name });
  dialogue.say('disclosure');
  if (!greeting) return;

  dialogue.statements.push({ text: greeting, isFixed: true });
  const greetingAsksForRequest = greeting.endsWith('?') && firstQuestion.expectedAnswer === 'request';
  if (greetingAsksForRequest && !state.usesKeypad) dialogue.exit = 'keepListening';
}
