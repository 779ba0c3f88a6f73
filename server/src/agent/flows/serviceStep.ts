import type { CommandOfType } from '../commands.ts';
import type { Dialogue } from '../dialogue.ts';
import type { BookingTask } from '../dialogueState.ts';
import { findDiagnosticTypeId } from '../interpreter/extractors/service.ts';
import { createKeyMenu, type KeyOption, type Question } from '../question.ts';
import { abandonTask, forwardRequest } from './followUp.ts';
import { recheckSchedule } from './scheduling.ts';

const SERVICES_PER_MENU = 5;

/** No service type fits the request, so an advisor books it. */
function forwardBooking(dialogue: Dialogue): void {
  dialogue.say('serviceNotBookable');
  dialogue.say('willAskTeam');
  abandonTask(dialogue);
  forwardRequest(dialogue, 'messageTaken');
}

function selectServiceType(task: BookingTask, serviceTypeId: string): void {
  task.serviceTypeId = serviceTypeId;
  // The duration may differ, so a slot found for another service type may no longer fit.
  recheckSchedule(task.schedule);
}

export function setService(
  dialogue: Dialogue,
  task: BookingTask,
  command: CommandOfType<'setService'>,
): void {
  const serviceType = dialogue.findServiceType(command.serviceTypeId);
  const isNewType = serviceType?.id !== task.serviceTypeId;
  const isAddition = task.serviceTypeId !== null && (command.isAdditional || !serviceType || !isNewType);
  const note = command.notes ?? (isAddition && isNewType ? serviceType?.name : undefined);
  const isNewNote = note !== undefined && !task.notes.includes(note);
  if (isNewNote) task.notes.push(note);

  if (isAddition) {
    if (isNewNote) dialogue.say('addedToNotes');
  } else if (serviceType) {
    selectServiceType(task, serviceType.id);
    task.isAddition = command.isAdditional;
    if (task.isRequested) dialogue.acknowledge('gotIt');
    if (command.notes && task.isRequested && !task.isAddition)
      dialogue.say('canBookService', { service: serviceType.name });
  } else if (task.isRequested) {
    forwardBooking(dialogue);
  }
}

/** Books a request that names no known service or symptom as a diagnostic, with the caller's words as notes. */
export function setDiagnosticService(dialogue: Dialogue, task: BookingTask, notes: string): void {
  const serviceTypeId = findDiagnosticTypeId(dialogue.dealership.serviceTypes);
  setService(dialogue, task, { type: 'setService', serviceTypeId, notes, isAdditional: false });
}

export function askForService(dialogue: Dialogue, task: BookingTask): Question | null {
  const { serviceTypes } = dialogue.dealership;
  const [exampleType] = serviceTypes;
  if (!exampleType) {
    forwardBooking(dialogue);
    return null;
  }

  const pageCount = Math.ceil(serviceTypes.length / SERVICES_PER_MENU);
  const startIndex = (task.servicePageIndex % pageCount) * SERVICES_PER_MENU;
  const options = serviceTypes
    .slice(startIndex, startIndex + SERVICES_PER_MENU)
    .map(({ id, name }): Omit<KeyOption, 'digit'> => ({
      prompt: { key: 'keyService', values: { service: name } },
      onSelect: () => selectServiceType(task, id),
    }));
  if (pageCount > 1) {
    options.push({
      prompt: { key: 'keyMoreServices' },
      onSelect: () => {
        task.servicePageIndex += 1;
      },
    });
  }

  return {
    expectedAnswer: 'service',
    prompts: [{ key: 'askService' }],
    retryPrompts: [{ key: 'askServiceAgain', values: { service: exampleType.name } }],
    keypad: createKeyMenu(options),
    onUnrecognized: (text) => setDiagnosticService(dialogue, task, text),
  };
}
