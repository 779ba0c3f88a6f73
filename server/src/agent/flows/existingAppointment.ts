import type { Dialogue } from '../dialogue.ts';
import type { BookingTask, CallerAppointment } from '../dialogueState.ts';
import { createYesNoQuestion, type Question } from '../question.ts';
import { hasExactTime, isUnrestricted, matchesFilter } from './slotSelection.ts';

export function fitsVehicle({ vehicle }: BookingTask, { vehicleId }: CallerAppointment): boolean {
  return !vehicle || vehicle.id === vehicleId;
}

export function findDuplicate(dialogue: Dialogue, task: BookingTask): CallerAppointment | undefined {
  if (task.isDuplicateAllowed || task.vehicle?.id === null) return undefined;
  const { appointments } = dialogue.state.caller;
  // A day with no service, as in "can I come Wednesday?", is most likely about an existing appointment.
  if (!task.serviceTypeId) {
    return appointments.find(
      (appointment) => !isUnrestricted(task.schedule.filter) && fitsVehicle(task, appointment),
    );
  }

  return appointments.find(
    ({ serviceTypeId, vehicleId }) =>
      serviceTypeId === task.serviceTypeId && vehicleId === (task.vehicle?.id ?? null),
  );
}

export function askAboutDuplicate(
  dialogue: Dialogue,
  task: BookingTask,
  duplicate: CallerAppointment,
): Question | null {
  const { schedule } = task;
  if (hasExactTime(schedule.filter) && matchesFilter(duplicate.slot, schedule.filter)) {
    dialogue.say('alreadyBooked');
    dialogue.completeTask();
    return null;
  }

  return createYesNoQuestion({
    prompts: [
      { key: 'existingAppointment', values: { service: duplicate.serviceName, slot: duplicate.slot } },
      { key: 'askMoveInstead' },
    ],
    onConfirm: () => {
      dialogue.state.task = { type: 'reschedule', appointmentId: duplicate.id, schedule };
    },
    onDeny: () => {
      task.isDuplicateAllowed = true;
      task.isRequested = task.serviceTypeId === null;
      dialogue.addSummary('appointmentChecked');
    },
  });
}

/** "Also check the wipers" most likely extends a visit that is already booked. */
export function askAboutAddition(
  dialogue: Dialogue,
  task: BookingTask,
  serviceName: string,
): Question | null {
  const { caller, appointmentId } = dialogue.state;
  const appointment = [dialogue.findAppointment(appointmentId), ...caller.appointments].find(
    (candidate) =>
      candidate && matchesFilter(candidate.slot, task.schedule.filter) && fitsVehicle(task, candidate),
  );
  if (!task.isAddition || !appointment) return null;

  const { id, serviceName: service, slot } = appointment;
  const text = task.notes.join('\n') || serviceName;
  return createYesNoQuestion({
    isBinding: true,
    prompts: [{ key: 'askAddToAppointment', values: { slots: [slot] } }],
    onConfirm: async () => {
      await dialogue.records.addAppointmentNote(id, text);
      dialogue.say('addedToNotes');
      dialogue.addSummary('noteAdded', { service, slot, text });
      dialogue.completeTask();
    },
    onDeny: () => {
      task.isAddition = false;
      dialogue.acknowledge('noProblem');
    },
  });
}
