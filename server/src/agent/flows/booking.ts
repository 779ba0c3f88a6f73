import type { ServiceType } from '../../schemas/dealership.ts';
import type { CommandOfType } from '../commands.ts';
import type { Dialogue } from '../dialogue.ts';
import type { BookingTask, Slot } from '../dialogueState.ts';
import { createKeyMenu, createYesNoQuestion, type Question } from '../question.ts';
import { askForName, askForPhone, storeCallerLanguage } from './callerDetails.ts';
import { apologizeForTakenSlot, completeAppointmentTask } from './confirmation.ts';
import { askAboutAddition, askAboutDuplicate, findDuplicate } from './existingAppointment.ts';
import { abandonTask } from './followUp.ts';
import { advanceSchedule, createSchedule } from './scheduling.ts';
import { askForService } from './serviceStep.ts';
import { askForVehicle, clearVehicle } from './vehicleStep.ts';

export function createBookingTask(isRequested: boolean): BookingTask {
  return {
    type: 'book',
    isRequested,
    serviceTypeId: null,
    servicePageIndex: 0,
    notes: [],
    vehicle: null,
    vehicleStep: 'select',
    schedule: createSchedule(),
    isDuplicateAllowed: false,
    isAddition: false,
    isReadBackDenied: false,
  };
}

export function abortBooking(dialogue: Dialogue): void {
  dialogue.acknowledge('noProblem');
  dialogue.say(dialogue.findAppointment(dialogue.state.appointmentId) ? 'nothingChanged' : 'nothingBooked');
  abandonTask(dialogue);
}

export function clearBookingField(
  dialogue: Dialogue,
  task: BookingTask,
  field: CommandOfType<'changeField'>['field'],
): void {
  task.isReadBackDenied = false;
  if (field === 'schedule') task.schedule.needsPreference = true;
  else if (field === 'service') task.serviceTypeId = null;
  else clearVehicle(dialogue, task);
}

async function storeNewVehicle(dialogue: Dialogue, { vehicle }: BookingTask): Promise<void> {
  if (!vehicle || vehicle.id) return;
  const { caller } = dialogue.state;
  vehicle.id = await dialogue.records.createVehicle(caller.customerId, vehicle);
  caller.vehicles.push(vehicle);
}

async function bookSlot(
  dialogue: Dialogue,
  task: BookingTask,
  serviceType: ServiceType,
  slot: Slot,
): Promise<void> {
  const { caller } = dialogue.state;
  await storeCallerLanguage(dialogue);
  await storeNewVehicle(dialogue, task);

  const booking = { serviceTypeId: serviceType.id, vehicleId: task.vehicle?.id ?? null, slot };
  const notes = task.notes.join('\n');
  const id = await dialogue.records.bookAppointment({ ...booking, customerId: caller.customerId, notes });
  if (!id) return apologizeForTakenSlot(dialogue, task.schedule);

  const appointment = { ...booking, id, serviceName: serviceType.name };
  caller.appointments.push(appointment);
  dialogue.say('allSet');
  dialogue.say('seeYou', { slots: [slot] });
  dialogue.removeSummary('bookingUnfinished', 'serviceBookingUnfinished');
  const vehicle = task.vehicle ?? undefined;
  dialogue.addSummary(vehicle ? 'bookedWithVehicle' : 'booked', { service: serviceType.name, vehicle, slot });
  for (const text of task.notes) dialogue.addSummary('notes', { text });
  await completeAppointmentTask(dialogue, appointment);
}

function offerBooking(dialogue: Dialogue, task: BookingTask): Question {
  const declineBooking = (): void => {
    dialogue.acknowledge('noProblem');
    dialogue.completeTask();
  };
  return createYesNoQuestion({
    prompts: [{ key: task.isDuplicateAllowed ? 'offerSecondBooking' : 'offerBooking' }],
    onConfirm: () => {
      task.isRequested = true;
      dialogue.acknowledge('great');
    },
    onDeny: declineBooking,
    onSkip: declineBooking,
  });
}

function askWhatToChange(dialogue: Dialogue, task: BookingTask, slot: Slot): Question {
  return {
    expectedAnswer: 'confirmation',
    offeredSlots: [slot],
    prompts: [{ key: 'askWhatToChange' }],
    keypad: createKeyMenu([
      { prompt: { key: 'keyChangeTime' }, onSelect: () => clearBookingField(dialogue, task, 'schedule') },
      { prompt: { key: 'keyChangeService' }, onSelect: () => clearBookingField(dialogue, task, 'service') },
      { prompt: { key: 'keyAbort' }, onSelect: () => abortBooking(dialogue) },
    ]),
    onConfirm: () => {
      task.isReadBackDenied = false;
    },
    onDeny: () => abortBooking(dialogue),
  };
}

function readBackBooking(
  dialogue: Dialogue,
  task: BookingTask,
  serviceType: ServiceType,
  slot: Slot,
): Question {
  const vehicle = task.vehicle ?? undefined;
  return createYesNoQuestion({
    isBinding: true,
    offeredSlots: [slot],
    prompts: [
      {
        key: vehicle ? 'readBackWithVehicle' : 'readBack',
        values: { service: serviceType.name, vehicle, slot },
      },
      { key: 'askBook' },
    ],
    onConfirm: () => bookSlot(dialogue, task, serviceType, slot),
    onDeny: () => {
      task.isReadBackDenied = true;
      dialogue.acknowledge('noProblem');
    },
  });
}

/** Asks for the first detail that is still missing. Returns null when the task has ended. */
export async function advanceBooking(dialogue: Dialogue, task: BookingTask): Promise<Question | null> {
  if (!task.isRequested) return offerBooking(dialogue, task);

  const serviceType = dialogue.findServiceType(task.serviceTypeId);
  const question =
    serviceType && (askAboutAddition(dialogue, task, serviceType.name) ?? askForVehicle(dialogue, task));
  if (question) return question;

  const duplicate = findDuplicate(dialogue, task);
  if (duplicate) return askAboutDuplicate(dialogue, task, duplicate);
  if (!serviceType) return askForService(dialogue, task);

  const scheduleQuestion = await advanceSchedule(dialogue, task.schedule, { serviceTypeId: serviceType.id });
  const slot = task.schedule.selectedSlot;
  if (scheduleQuestion || !slot) return scheduleQuestion;

  if (task.isReadBackDenied) return askWhatToChange(dialogue, task, slot);
  return askForName(dialogue) ?? askForPhone(dialogue) ?? readBackBooking(dialogue, task, serviceType, slot);
}
