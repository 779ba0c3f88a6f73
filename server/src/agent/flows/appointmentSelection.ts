import type { Dialogue } from '../dialogue.ts';
import type { CallerAppointment, ChangeTask } from '../dialogueState.ts';
import { createKeyMenu, type Question } from '../question.ts';
import { getSlotDate } from '../slots.ts';
import { resetSchedule } from './scheduling.ts';
import { createSlotFilter, hasTimeBound, isUnrestricted, matchesFilter } from './slotSelection.ts';

export const MAX_LISTED_APPOINTMENTS = 4;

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
  // A time with no day is on the day of the appointment.
  if (
    hasTimeBound(schedule.filter) &&
    schedule.filter.dates.length + schedule.filter.excludedDates.length === 0
  ) {
    schedule.filter.dates = [getSlotDate(appointment.slot)];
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

export function askWhichAppointment(dialogue: Dialogue, task: ChangeTask): Question {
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
