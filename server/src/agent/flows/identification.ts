import type { Dialogue } from '../dialogue.ts';
import type { Question } from '../question.ts';
import { isCallerIdentified } from './callerDetails.ts';
import { takeMessage } from './followUp.ts';

export async function selectCustomer(dialogue: Dialogue, customerId: string): Promise<void> {
  const { state } = dialogue;
  if (!state.candidateCustomers.some((customer) => customer.id === customerId)) return;

  state.caller = await dialogue.records.loadCaller(customerId);
  state.candidateCustomers = [];
  state.nameStep = 'onFile';

  // A vehicle that was named before the records were known may be one of them.
  const { task, caller } = state;
  if (task?.type === 'book' && task.vehicle) {
    task.vehicle = caller.vehicles.find(({ model }) => model === task.vehicle?.model) ?? task.vehicle;
  }
}

/** No customer's records may be read or changed, so staff take it from here. */
export function takeMessageFromUnknownCaller(dialogue: Dialogue, name?: string): void {
  dialogue.state.pendingLookups = [];
  dialogue.acknowledgement = null;
  dialogue.say('callerUnknown');
  dialogue.addSummary('callerUnknown');
  if (name) dialogue.addSummary('callerName', { name });
  takeMessage(dialogue, 'messageTaken');
}

/** On a shared number, asks who is calling without naming any of the customers. */
export function askWhoIsCalling(dialogue: Dialogue): Question | null {
  const { state } = dialogue;
  if (isCallerIdentified(dialogue)) return null;

  if (state.isIdentificationSkipped || !state.canTranscribe) {
    if (state.task || state.pendingLookups.length > 0) takeMessageFromUnknownCaller(dialogue);
    return null;
  }
  return {
    expectedAnswer: 'name',
    prompts: [{ key: state.task ? 'askWhoIsCallingAgain' : 'askWhoIsCalling' }],
    retryPrompts: [{ key: 'askWhoIsCallingAgain' }],
    onSkip: () => takeMessageFromUnknownCaller(dialogue),
  };
}
