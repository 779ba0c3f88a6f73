import type { Dialogue } from '../dialogue.ts';
import type { CallerAppointment, ChangeTask, Slot } from '../dialogueState.ts';
import { createYesNoQuestion, type Question } from '../question.ts';
import { getSlotDate } from '../slots.ts';
import {
  askWhichAppointment,
  inferAppointment,
  MAX_LISTED_APPOINTMENTS,
  selectAppointment,
} from './appointmentSelection.ts';
import { storeCallerLanguage } from './callerDetails.ts';
import { apologizeForTakenSlot, completeAppointmentTask } from './confirmation.ts';
import { abandonTask, takeMessage } from './followUp.ts';
import { advanceSchedule } from './scheduling.ts';

export function keepAppointment(dialogue: Dialogue): void {
  dialogue.acknowledge('noProblem');
  dialogue.say('nothingChanged');
  abandonTask(dialogue);
}

/** The appointment may be under another number, which only staff can look up. */
function reportMissingAppointment(dialogue: Dialogue): void {
  dialogue.acknowledgement = 'checking';
  dialogue.say('noAppointment');
  dialogue.addSummary('appointmentNotFound');
  dialogue.completeTask();
  takeMessage(dialogue, 'messageTaken');
}

function sayAppointments(dialogue: Dialogue, appointments: CallerAppointment[]): void {
  for (const { serviceName, slot } of appointments.slice(0, MAX_LISTED_APPOINTMENTS)) {
    dialogue.say('existingAppointment', { service: serviceName, slot });
  }
}

export function tellAppointments(dialogue: Dialogue): void {
  const { appointments } = dialogue.state.caller;
  if (appointments.length === 0) {
    return dialogue.state.task ? dialogue.say('noAppointment') : reportMissingAppointment(dialogue);
  }

  sayAppointments(dialogue, appointments);
  dialogue.addSummary('appointmentChecked');
}

/** Queues every appointment for cancellation. Each is read back and needs its own yes. */
export function selectAllAppointments(dialogue: Dialogue, task: ChangeTask): void {
  const appointmentIds = dialogue.state.caller.appointments.map(({ id }) => id);
  if (appointmentIds.length < 2) return;
  task.pendingAppointmentIds = appointmentIds;
  task.appointmentId ??= appointmentIds[0] ?? null;
}

/** Continues the finished `task` with its next pending appointment. Returns false when there is none. */
function startNextCancellation(dialogue: Dialogue, task: ChangeTask): boolean {
  const pendingAppointmentIds = task.pendingAppointmentIds?.filter((id) => id !== task.appointmentId) ?? [];
  const [appointmentId] = pendingAppointmentIds;
  if (!appointmentId) return false;
  dialogue.state.task = { ...task, appointmentId, pendingAppointmentIds };
  return true;
}

/** The inbox shows only the start of a summary, which must not report a booking that the same call changed. */
function removeSupersededSummary(dialogue: Dialogue, appointment: CallerAppointment): void {
  if (appointment.id === dialogue.state.appointmentId)
    dialogue.removeSummary('booked', 'bookedWithVehicle', 'rescheduled');
}

/** At "Shall I cancel it?", another day means the appointment on that day if there is one, and otherwise a move. */
export function correctCancellation(dialogue: Dialogue, task: ChangeTask, dates: string[]): void {
  const otherAppointment = dialogue.state.caller.appointments.find(
    ({ id, slot }) => id !== task.appointmentId && dates.includes(getSlotDate(slot)),
  );
  if (otherAppointment) task.appointmentId = otherAppointment.id;
  else task.type = 'reschedule';
}

async function cancelAppointment(
  dialogue: Dialogue,
  task: ChangeTask,
  appointment: CallerAppointment,
): Promise<void> {
  const { caller } = dialogue.state;
  await storeCallerLanguage(dialogue);
  await dialogue.records.cancelAppointment(appointment.id);

  caller.appointments = caller.appointments.filter(({ id }) => id !== appointment.id);
  dialogue.say('cancelled');
  removeSupersededSummary(dialogue, appointment);
  dialogue.addSummary('cancelled', { service: appointment.serviceName, slot: appointment.slot });
  await completeAppointmentTask(dialogue, appointment);
  if (startNextCancellation(dialogue, task) || caller.appointments.length === 0) return;

  // The caller may have meant several appointments in words that were not understood.
  dialogue.say('otherAppointmentsKept');
  sayAppointments(dialogue, caller.appointments);
}

function confirmCancellation(dialogue: Dialogue, task: ChangeTask, appointment: CallerAppointment): Question {
  const { serviceName: service, slot } = appointment;
  return createYesNoQuestion({
    isBinding: true,
    confirmationTopic: 'cancellation',
    offeredSlots: [slot],
    prompts: [{ key: 'existingAppointment', values: { service, slot } }, { key: 'askCancel' }],
    onConfirm: () => cancelAppointment(dialogue, task, appointment),
    onDeny: () => {
      dialogue.completeTask();
      dialogue.addSummary('appointmentKept', { service, slot });
      keepAppointment(dialogue);
      startNextCancellation(dialogue, task);
    },
  });
}

async function moveAppointment(
  dialogue: Dialogue,
  task: ChangeTask,
  appointment: CallerAppointment,
  slot: Slot,
): Promise<void> {
  await storeCallerLanguage(dialogue);
  const isMoved = await dialogue.records.rescheduleAppointment(appointment.id, slot);
  if (!isMoved) return apologizeForTakenSlot(dialogue, task.schedule);

  dialogue.say('allSet');
  dialogue.say('seeYou', { slots: [slot] });
  removeSupersededSummary(dialogue, appointment);
  dialogue.addSummary('rescheduled', {
    service: appointment.serviceName,
    previousSlot: appointment.slot,
    slot,
  });
  appointment.slot = slot;
  await completeAppointmentTask(dialogue, appointment);
}

async function advanceReschedule(
  dialogue: Dialogue,
  task: ChangeTask,
  appointment: CallerAppointment,
): Promise<Question | null> {
  const { schedule } = task;
  const scheduleQuestion = await advanceSchedule(dialogue, schedule, {
    serviceTypeId: appointment.serviceTypeId,
    appointment,
  });
  const slot = schedule.selectedSlot;
  if (scheduleQuestion || !slot) return scheduleQuestion;

  return createYesNoQuestion({
    isBinding: true,
    offeredSlots: [slot],
    prompts: [
      { key: 'readBackReschedule', values: { service: appointment.serviceName, slot } },
      { key: 'askReschedule' },
    ],
    onConfirm: () => moveAppointment(dialogue, task, appointment, slot),
    onDeny: () => {
      schedule.needsPreference = true;
      dialogue.acknowledge('noProblem');
    },
  });
}

/** Returns the next question of a reschedule or a cancellation, or null when the task has ended. */
export async function advanceAppointmentChange(
  dialogue: Dialogue,
  task: ChangeTask,
): Promise<Question | null> {
  if (dialogue.state.caller.appointments.length === 0) {
    reportMissingAppointment(dialogue);
    return null;
  }

  const appointment = inferAppointment(dialogue, task);
  if (!appointment) return askWhichAppointment(dialogue, task);
  if (!task.appointmentId) selectAppointment(dialogue, task, appointment);

  return task.type === 'cancel'
    ? confirmCancellation(dialogue, task, appointment)
    : advanceReschedule(dialogue, task, appointment);
}
