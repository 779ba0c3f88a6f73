import { formatPhoneNumber, normalizePhoneNumber } from '../../utils/phoneNumbers.ts';
import type { Dialogue } from '../dialogue.ts';
import { FULL_PHONE_DIGIT_COUNT } from '../interpreter/extractors/phone.ts';
import type { Prompt } from '../prompts/renderPrompts.ts';
import { createYesNoQuestion, type Question } from '../question.ts';

const MAX_NAME_LENGTH = 60;

/** Whether it is known which customer record is the caller's. */
export function isCallerIdentified(dialogue: Dialogue): boolean {
  return dialogue.state.candidateCustomers.length === 0;
}

/** Stores a name only on a record that had none: caller ID does not prove who is speaking. */
export async function setCallerName(dialogue: Dialogue, spokenName: string): Promise<void> {
  const { state } = dialogue;
  const name = spokenName.slice(0, MAX_NAME_LENGTH);
  if (state.nameStep === 'onFile') return;

  await dialogue.records.storeCallerName(state.caller.customerId, name);
  state.caller.name = name;
  state.nameStep = 'collected';
}

/** Stores the caller's language ahead of a write whose confirmation text depends on it. */
export async function storeCallerLanguage({ state, records }: Dialogue): Promise<void> {
  if (!state.isLanguageConfirmed) return;
  await records.storeCallerLanguage(state.caller.customerId, state.language);
}

export async function canTextCaller({ state, records }: Dialogue): Promise<boolean> {
  return state.phone !== null && (await records.canText(state.caller.customerId, state.phone));
}

/** Validates the digits entered so far. A valid number is read back next. */
export function submitPhoneDigits(dialogue: Dialogue): boolean {
  const { state } = dialogue;
  if (normalizePhoneNumber(state.phoneDigits)) {
    state.phoneStep = 'confirm';
    return true;
  }
  state.phoneDigits = '';
  return false;
}

/** Collects a number that may arrive in parts. Returns false when it is complete but invalid. */
export function addPhoneDigits(dialogue: Dialogue, digits: string): boolean {
  const { state } = dialogue;
  const isRestart = state.phoneStep === 'confirm' || digits.length >= FULL_PHONE_DIGIT_COUNT;
  state.phoneDigits = isRestart ? digits : state.phoneDigits + digits;
  state.phoneStep = 'collect';

  const expectedLength = FULL_PHONE_DIGIT_COUNT + (state.phoneDigits.startsWith('1') ? 1 : 0);
  return state.phoneDigits.length < expectedLength || submitPhoneDigits(dialogue);
}

export function askForName(dialogue: Dialogue): Question | null {
  const { state } = dialogue;
  if (state.nameStep !== 'missing' || state.usesKeypad || !isCallerIdentified(dialogue)) return null;

  const skipName = (): void => {
    state.nameStep = 'skipped';
    dialogue.acknowledge('noProblem');
  };
  return { expectedAnswer: 'name', prompts: [{ key: 'askName' }], onDeny: skipName, onSkip: skipName };
}

/** Anyone can speak any number, so one that belongs to another customer goes to staff and not on the record. */
async function storeSpokenPhone(dialogue: Dialogue, phone: string): Promise<void> {
  const isStored = await dialogue.records.storeCallerPhone(dialogue.state.caller.customerId, phone);
  if (isStored) return;
  dialogue.addSummary('phoneInUse', { text: formatPhoneNumber(phone) });
  dialogue.flagForAttention('callbackRequested');
}

function confirmPhone(dialogue: Dialogue, phone: string): Question {
  const { state } = dialogue;
  return createYesNoQuestion({
    prompts: [{ key: 'confirmPhone', values: { phone } }],
    onConfirm: async () => {
      await storeSpokenPhone(dialogue, phone);
      state.phone = phone;
      state.phoneStep = 'complete';
      dialogue.acknowledge('thanks');
    },
    onDeny: () => {
      state.phoneDigits = '';
      state.phoneStep = 'collect';
      dialogue.acknowledge('noProblem');
    },
  });
}

export function askForPhone(dialogue: Dialogue): Question | null {
  const { state } = dialogue;
  if (state.phoneStep === 'complete') return null;

  const phone = state.phoneStep === 'confirm' && normalizePhoneNumber(state.phoneDigits);
  if (phone) return confirmPhone(dialogue, phone);

  const skipPhone = (): void => {
    state.phoneStep = 'complete';
    dialogue.acknowledge('noProblem');
  };
  const instruction: Prompt = { key: state.usesKeypad ? 'keyPhone' : 'askPhoneAgain' };
  return {
    expectedAnswer: 'phone',
    prompts: state.usesKeypad ? [instruction] : [{ key: state.phoneDigits ? 'askPhoneRest' : 'askPhone' }],
    retryPrompts: [{ key: 'invalidPhone' }, instruction],
    onDeny: skipPhone,
    onSkip: skipPhone,
  };
}
