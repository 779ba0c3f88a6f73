import type { Dialogue } from '../dialogue.ts';
import type { PromptKey } from '../prompts/locale.ts';
import type { TemplatePrompt } from '../prompts/renderPrompts.ts';
import type { KeyOption, Question } from '../question.ts';
import { advanceFollowUp } from './followUp.ts';
import { tellHours } from './hours.ts';
import { askWhoIsCalling } from './identification.ts';
import { listLanguageOptions } from './language.ts';
import { requestPerson } from './inquiries.ts';
import { askIfEveryoneIsSafe } from './safety.ts';
import { advanceTask, startAppointmentChange, startBooking } from './tasks.ts';
import { askAboutUnrecognizedRequest } from './unrecognizedRequest.ts';

function listMainMenuOptions(dialogue: Dialogue): KeyOption[] {
  const { state } = dialogue;
  const hasAppointment = state.caller.appointments.length > 0;
  const announceIfBooked = (key: PromptKey): TemplatePrompt | undefined =>
    hasAppointment ? { key } : undefined;
  return [
    ...listLanguageOptions(dialogue),
    { digit: '1', prompt: { key: 'keyBook' }, onSelect: () => startBooking(dialogue) },
    {
      digit: '2',
      prompt: { key: 'keyRepairStatus' },
      onSelect: () => void state.pendingLookups.push('askRepairStatus'),
    },
    { digit: '3', prompt: { key: 'keyHours' }, onSelect: () => tellHours(dialogue) },
    {
      digit: '4',
      prompt: announceIfBooked('keyReschedule'),
      onSelect: () => startAppointmentChange(dialogue, 'reschedule'),
    },
    {
      digit: '5',
      prompt: announceIfBooked('keyCancel'),
      onSelect: () => startAppointmentChange(dialogue, 'cancel'),
    },
    { digit: '0', prompt: { key: 'keyStaff' }, onSelect: () => requestPerson(dialogue) },
  ];
}

function askForRequest(dialogue: Dialogue): Question {
  const { state } = dialogue;
  const options = listMainMenuOptions(dialogue);
  if (!state.hasCompletedRequest) {
    return {
      expectedAnswer: 'request',
      prompts: [{ key: 'askRequest' }],
      retryPrompts: [{ key: 'listAbilities' }, { key: 'askRequest' }],
      keypad: { prompts: [], options },
    };
  }
  return {
    expectedAnswer: 'request',
    prompts: [{ key: dialogue.hasSaid('emergencyFlagged') ? 'askAnythingElseIfSafe' : 'askAnythingElse' }],
    keypad: { prompts: [{ key: 'keyHangUp' }], options },
    onConfirm: () => {
      dialogue.acknowledge('sure');
      dialogue.say('askRequest');
      dialogue.exit = 'keepListening';
    },
    onDeny: () => dialogue.endCall(),
  };
}

/** Moves the dialogue on to the next thing that it needs from the caller. */
export async function getNextQuestion(dialogue: Dialogue): Promise<Question> {
  return (
    askIfEveryoneIsSafe(dialogue) ??
    askWhoIsCalling(dialogue) ??
    (await advanceTask(dialogue)) ??
    (await advanceFollowUp(dialogue)) ??
    askAboutUnrecognizedRequest(dialogue) ??
    askForRequest(dialogue)
  );
}
