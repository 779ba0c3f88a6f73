import { isDeepStrictEqual } from 'node:util';
import { findCommand, hasCommand, hasOnlyCommands } from '../commands.ts';
import type { Dialogue } from '../dialogue.ts';
import type { DialogueState } from '../dialogueState.ts';
import { addPhoneDigits, isCallerIdentified, setCallerName } from '../flows/callerDetails.ts';
import { tellHours } from '../flows/hours.ts';
import { selectCustomer, takeMessageFromUnknownCaller } from '../flows/identification.ts';
import { answerQuestion, requestStaff, tellDuration } from '../flows/inquiries.ts';
import { abortTask, applyTaskCommands } from '../flows/tasks.ts';
import type { Command } from '../interpreter/types.ts';
import type { Question } from '../question.ts';

function isCourtesyOnly(commands: Command[]): boolean {
  return hasOnlyCommands(commands, 'confirm', 'deny', 'abort', 'greet', 'goodbye');
}

async function applyCallerCommands(dialogue: Dialogue, commands: Command[]): Promise<void> {
  const customerId = findCommand(commands, 'selectCustomer')?.customerId;
  const name = findCommand(commands, 'setName')?.name;
  const digits = findCommand(commands, 'setPhone')?.digits;

  if (customerId) await selectCustomer(dialogue, customerId);
  else if (name && isCallerIdentified(dialogue)) await setCallerName(dialogue, name);
  else if (name) takeMessageFromUnknownCaller(dialogue, name);
  if (customerId || name) dialogue.acknowledge('thanks');

  if (digits && dialogue.state.phoneStep !== 'complete') addPhoneDigits(dialogue, digits);
}

/** A yes or no does not count when the same utterance changed what the question was about. */
function isQuestionSuperseded(
  dialogue: Dialogue,
  question: Question,
  commands: Command[],
  previousState: DialogueState,
): boolean {
  const { task, phoneDigits } = dialogue.state;
  if (question.expectedAnswer === 'request') {
    // "Okay, thanks" and "okay, bye" do not announce another request.
    const isClosingRemark = hasCommand(commands, 'confirm') && hasCommand(commands, 'greet', 'goodbye');
    return isClosingRemark || !isCourtesyOnly(commands);
  }
  if (question.offeredSlots) return !isDeepStrictEqual(task, previousState.task);
  return task?.type !== previousState.task?.type || phoneDigits !== previousState.phoneDigits;
}

async function applyAnswer(question: Question, commands: Command[]): Promise<void> {
  if (hasCommand(commands, 'deny')) await question.onDeny?.();
  else if (hasCommand(commands, 'confirm')) await question.onConfirm?.();
}

function applyInquiries(dialogue: Dialogue, commands: Command[], utterance: string): void {
  for (const command of commands) {
    if (command.type === 'askAssistantIdentity') dialogue.say('assistantIdentity');
    if (command.type === 'askDuration') tellDuration(dialogue, utterance);
    if (command.type === 'askHours') tellHours(dialogue, command.date?.toString());
    if (command.type === 'askQuestion') answerQuestion(dialogue, command.questionId, utterance);
    if (command.type === 'askRepairStatus' || command.type === 'askAppointment') {
      dialogue.state.pendingLookups.push(command.type);
    }
  }
  const staffRequest = findCommand(commands, 'requestStaff');
  if (staffRequest) requestStaff(dialogue, staffRequest.reason, utterance);
}

function abortRequest(dialogue: Dialogue, question: Question): void {
  const { state } = dialogue;
  dialogue.acknowledge('noProblem');
  if (state.task) abortTask(dialogue);
  else if (question.expectedAnswer === 'message') state.followUp = null;
  else sayGoodbye(dialogue, question);
}

function sayGoodbye(dialogue: Dialogue, question: Question): void {
  const { state } = dialogue;
  if (state.task && (state.task.type !== 'book' || state.task.isRequested))
    dialogue.flagForAttention('abandoned');
  if (state.task) abortTask(dialogue);

  // Staff cannot follow up on a withheld number, so it is asked for once before the call ends.
  const needsPhone = state.followUp && state.phoneStep === 'collect' && question.expectedAnswer !== 'phone';
  if (needsPhone) return;
  if (state.followUp?.closingPrompt && state.phone) dialogue.say(state.followUp.closingPrompt);
  dialogue.endCall();
}

/** Applies one utterance's commands: its details first, then its answer, then what it asks. */
export async function applyCommands(
  dialogue: Dialogue,
  question: Question,
  commands: Command[],
  utterance: string,
): Promise<void> {
  const { state } = dialogue;
  // A bare no to "What does it need?" or "What day suits you?" withdraws the request.
  const isRefusal = hasCommand(commands, 'deny') && state.task !== null && !question.onDeny;
  if ((hasCommand(commands, 'abort') || isRefusal) && isCourtesyOnly(commands)) {
    abortRequest(dialogue, question);
    if (hasCommand(commands, 'goodbye') && !dialogue.exit) sayGoodbye(dialogue, question);
    return;
  }

  const previousState = structuredClone(state);
  const slotIndex = findCommand(commands, 'selectSlot')?.index;
  if (slotIndex !== undefined) question.onSelectSlot?.(slotIndex);
  applyTaskCommands(dialogue, commands);
  await applyCallerCommands(dialogue, commands);
  if (!isQuestionSuperseded(dialogue, question, commands, previousState))
    await applyAnswer(question, commands);
  applyInquiries(dialogue, commands, utterance);

  if (hasCommand(commands, 'goodbye') && !dialogue.exit) sayGoodbye(dialogue, question);
  if (hasCommand(commands, 'greet') && question.expectedAnswer === 'request') {
    dialogue.acknowledge(previousState.hasCompletedRequest ? 'myPleasure' : 'hello');
  }
}
