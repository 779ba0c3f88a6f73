import type { AgentNextStep, AgentResponse } from '../agentSession.ts';
import type { Dialogue } from '../dialogue.ts';
import { getProgress } from '../outcome.ts';
import { isFixedPrompt, type Prompt } from '../prompts/renderPrompts.ts';
import type { Question } from '../question.ts';

function listQuestionPrompts(dialogue: Dialogue, question: Question): Prompt[] {
  const { keypad, prompts, retryPrompts } = question;
  if (dialogue.state.usesKeypad && keypad) {
    const optionPrompts = keypad.options.flatMap(({ digit, prompt }) =>
      prompt ? { ...prompt, values: { ...prompt.values, digit } } : [],
    );
    return [...keypad.prompts, ...optionPrompts];
  }
  if (!dialogue.isRetry || dialogue.statements.length > 0) return prompts;
  return retryPrompts ?? [{ key: 'notUnderstood' }, ...prompts];
}

/** A reply always opens with a fixed phrase, whose cached audio plays while the rest is synthesized. */
function listOpeningPrompts(dialogue: Dialogue, nextPrompt: Prompt | undefined): Prompt[] {
  const prompts: Prompt[] = [];
  if (dialogue.needsDisclosure && !dialogue.hasSaid('emergency')) prompts.push({ key: 'disclosure' });
  if (dialogue.acknowledgement && !dialogue.isRetry) prompts.push({ key: dialogue.acknowledgement });
  return prompts.length === 0 && nextPrompt && !isFixedPrompt(nextPrompt) ? [{ key: 'okay' }] : prompts;
}

function getNextStep({ exit, state }: Dialogue): AgentNextStep {
  if (exit === 'end' || exit === 'ringStaff') return exit;
  return state.canTranscribe ? 'listen' : 'listenForKeys';
}

/** Puts the turn's reply into words: an opening, the statements, then `question` unless the turn exits. */
export async function buildResponse(dialogue: Dialogue, question: Question | null): Promise<AgentResponse> {
  const { state } = dialogue;
  const questionPrompts = question && !dialogue.exit ? listQuestionPrompts(dialogue, question) : [];
  const [opening, statements, questionReplies] = await Promise.all([
    dialogue.renderPrompts(listOpeningPrompts(dialogue, dialogue.statements[0] ?? questionPrompts[0])),
    dialogue.renderPrompts(dialogue.statements),
    dialogue.renderPrompts(questionPrompts),
  ]);
  if (dialogue.exit !== 'keepListening') state.lastStatements = statements;

  return {
    replies: [...opening, ...statements, ...questionReplies],
    next: getNextStep(dialogue),
    language: state.language,
    progress: getProgress(dialogue),
  };
}
