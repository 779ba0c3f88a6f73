import type { Slot } from './dialogueState.ts';
import type { ConfirmationTopic, ExpectedAnswer } from './interpreter/types.ts';
import type { Prompt, TemplatePrompt } from './prompts/renderPrompts.ts';

type Handler = () => void | Promise<void>;

export interface KeyOption {
  digit: string;
  /** Announces the option, with `{digit}` filled in. An option without one works but is not read out. */
  prompt?: TemplatePrompt;
  onSelect: Handler;
}

/**
 * What the agent asks next, and what each answer does. Flows derive it from the dialogue state,
 * so asking for it again with an unchanged state gives the same question.
 */
export interface Question {
  expectedAnswer: ExpectedAnswer;
  confirmationTopic?: ConfirmationTopic;
  prompts: Prompt[];
  /** Replaces the apology and `prompts` after an answer that was not understood. */
  retryPrompts?: Prompt[];
  /** On the keypad, these are read out in place of `prompts`. */
  keypad?: { prompts: Prompt[]; options: KeyOption[] };
  /** The start times that the question names, in spoken order. */
  offeredSlots?: Slot[];
  /** A yes books, moves or cancels an appointment. */
  isBinding?: boolean;
  onConfirm?: Handler;
  onDeny?: Handler;
  /** `index` points into `offeredSlots`. */
  onSelectSlot?: (index: number) => void;
  /** Takes a sentence in which the interpreter found nothing. Without it, the sentence counts as a failure. */
  onUnrecognized?: (text: string) => void;
  /** Present when the call can go on without an answer. Runs after repeated failures or silences. */
  onSkip?: Handler;
}

type YesNoQuestion = Omit<Question, 'expectedAnswer' | 'keypad'> & { onConfirm: Handler; onDeny: Handler };

export function createYesNoQuestion(question: YesNoQuestion): Question {
  const { prompts, isBinding, onConfirm, onDeny } = question;
  return {
    ...question,
    expectedAnswer: 'confirmation',
    retryPrompts: isBinding ? [{ key: 'needClearAnswer' }, ...prompts] : undefined,
    keypad: {
      prompts: [...prompts, { key: 'keyYesNo' }],
      options: [
        { digit: '1', onSelect: onConfirm },
        { digit: '2', onSelect: onDeny },
      ],
    },
  };
}

/** Builds a key menu whose options are numbered from 1. */
export function createKeyMenu(options: Omit<KeyOption, 'digit'>[]): Question['keypad'] {
  return { prompts: [], options: options.map((option, index) => ({ ...option, digit: String(index + 1) })) };
}
