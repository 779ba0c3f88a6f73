import type { Dialogue } from '../dialogue.ts';
import type { CallerAppointment, ChangeTask, Slot } from '../dialogueState.ts';
import { createKeyMenu, createYesNoQuestion, type Question } from '../question.ts';
import { getSlotDate } from '../slots.ts';
import { storeCallerLanguage } from './callerDetails.ts';
import { apologizeForTakenSlot, completeAppointmentTask } from './confirmation.ts';
import { abandonTask, takeMessage } from './followUp.ts';
import { advanceSchedule, resetSchedule } from './scheduling.ts';
import { createSlotFilter, isUnrestricted, matchesFilter } from './slotSelection.ts';

export const MAX_LISTED_APPOINTMENTS = 4;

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

export function selectAppointment(
  dialogue: Dialogue,
  task: ChangeTask,
  appointment: CallerAppointment,
): void {
  task.appointmentId = appointment.id;
  if (task.type === 'cancel') return;

  const { schedule } = task;
  // In "move my Tuesday appointment", the day names the appointment and not its new time.
  if (matchesFilter(appointment.slot, schedule.filter)) {
    const dates = schedule.filter.dates.filter((date) => date !== getSlotDate(appointment.slot));
    resetSchedule(schedule, dates.length > 0 ? { ...schedule.filter, dates } : createSlotFilter());
  }
  // "I can't make it Tuesday" rules out a day and proposes none.
  schedule.needsPreference = isUnrestricted({ ...schedule.filter, excludedDates: [] });
  dialogue.say('existingAppointment', { service: appointment.serviceName, slot: appointment.slot });
}

/** Returns the appointment that the caller must mean: their only one, or the only one on a day that they named. */
export function inferAppointment(dialogue: Dialogue, task: ChangeTask): CallerAppointment | undefined {
  const { appointments } = dialogue.state.caller;
  const dates = [...task.schedule.filter.dates, ...task.schedule.filter.excludedDates];
  const candidates =
    appointments.length === 1
      ? appointments
      : appointments.filter(({ slot }) => dates.includes(getSlotDate(slot)));
  return (
    dialogue.findAppointment(task.appointmentId) ?? (candidates.length === 1 ? candidates[0] : undefined)
  );
}

/** Returns the caller's only appointment on `date` or, when they named no day, for `serviceTypeId`. */
export function findNamedAppointment(
  dialogue: Dialogue,
  serviceTypeId: string | undefined,
  date: string | undefined,
): CallerAppointment | undefined {
  const candidates = dialogue.state.caller.appointments.filter((appointment) =>
    date ? getSlotDate(appointment.slot) === date : appointment.serviceTypeId === serviceTypeId,
  );
  return candidates.length === 1 ? candidates[0] : undefined;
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

function askWhichAppointment(dialogue: Dialogue, task: ChangeTask): Question {
  const appointments = dialogue.state.caller.appointments.slice(0, MAX_LISTED_APPOINTMENTS);
  const slots = appointments.map(({ slot }) => slot);
  const selectIndex = (index: number): void => {
    const appointment = appointments[index];
    if (appointment) selectAppointment(dialogue, task, appointment);
  };
  return {
    expectedAnswer: 'slot',
    offeredSlots: slots,
    prompts: [{ key: 'askWhichAppointment', values: { slots } }],
    keypad: createKeyMenu(
      slots.map((slot, index) => ({
        prompt: { key: 'keyAppointment', values: { slots: [slot] } },
        onSelect: () => selectIndex(index),
      })),
    ),
    onSelectSlot: selectIndex,
  };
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
