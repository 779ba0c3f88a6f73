import type { Dialogue } from '../dialogue.ts';
import type { CallerAppointment, Schedule } from '../dialogueState.ts';
import { canTextCaller } from './callerDetails.ts';
import { recheckSchedule } from './scheduling.ts';

/** Ends a task that has booked, moved or cancelled `appointment`. The services send the text. */
export async function completeAppointmentTask(
  dialogue: Dialogue,
  appointment: CallerAppointment,
): Promise<void> {
  const { state } = dialogue;
  state.appointmentId = appointment.id;
  state.caller.appointments.sort((a, b) => a.slot.localeCompare(b.slot));
  dialogue.completeTask();
  if (await canTextCaller(dialogue)) dialogue.say('confirmationTexted');
}

/** The slot was taken between the offer and the yes. */
export function apologizeForTakenSlot(dialogue: Dialogue, schedule: Schedule): void {
  dialogue.say('slotTaken');
  recheckSchedule(schedule);
}
