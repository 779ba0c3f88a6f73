import { findCommand, hasCommand } from '../commands.ts';
import type { Dialogue } from '../dialogue.ts';
import type { BookingTask, ChangeTask } from '../dialogueState.ts';
import type { Command } from '../interpreter/types.ts';
import type { Question } from '../question.ts';
import {
  advanceAppointmentChange,
  correctCancellation,
  keepAppointment,
  selectAllAppointments,
  tellAppointments,
} from './appointmentChange.ts';
import { findNamedAppointment, inferAppointment, selectAppointment } from './appointmentSelection.ts';
import { abortBooking, advanceBooking, clearBookingField, createBookingTask } from './booking.ts';
import { isCallerIdentified } from './callerDetails.ts';
import { tellRepairStatus } from './repairStatus.ts';
import { applyPreference, createSchedule } from './scheduling.ts';
import { setService } from './serviceStep.ts';
import { createSlotFilter, matchesFilter, mergePreference } from './slotSelection.ts';
import { describeVehicle, selectVehicle } from './vehicleStep.ts';

const INQUIRY_COMMANDS: Command['type'][] = [
  'requestStaff',
  'askQuestion',
  'askHours',
  'askRepairStatus',
  'askAppointment',
];

export function startBooking(dialogue: Dialogue): void {
  const { state } = dialogue;
  if (state.task?.type === 'book') state.task.isRequested = true;
  else state.task = state.unrecognizedRequest?.booking ?? createBookingTask(true);
}

export function startAppointmentChange(dialogue: Dialogue, type: ChangeTask['type']): void {
  const { state } = dialogue;
  const { task } = state;
  if (task?.type === type) return;

  // With nothing on file, or a time under discussion, "change it" and "cancel it" mean the draft.
  const isAboutDraft =
    task?.type === 'book' && (state.caller.appointments.length === 0 || task.schedule.selectedSlot);
  if (isAboutDraft)
    return type === 'cancel' ? abortBooking(dialogue) : clearBookingField(dialogue, task, 'schedule');

  const appointmentId = task && task.type !== 'book' ? task.appointmentId : null;
  const schedule = state.unrecognizedRequest?.booking?.schedule ?? createSchedule();
  state.task = { type, appointmentId, schedule: { ...schedule, needsPreference: true } };
}

export function abortTask(dialogue: Dialogue): void {
  if (dialogue.state.task?.type === 'book') abortBooking(dialogue);
  else keepAppointment(dialogue);
}

/** Whether `commands` add nothing to the booking that was just made, as in "yes, book it" or "Tuesday at nine, great". */
function isRestatingBooking(dialogue: Dialogue, commands: Command[]): boolean {
  const appointment = dialogue.findAppointment(dialogue.state.appointmentId);
  if (!appointment || dialogue.state.task || hasCommand(commands, 'setVehicle', 'changeField')) return false;

  const { serviceTypeId, vehicleId, slot } = appointment;
  const preference = findCommand(commands, 'setSchedule');
  return (
    hasCommand(commands, 'startFlow', 'setSchedule') &&
    (findCommand(commands, 'startFlow')?.flow ?? 'book') === 'book' &&
    (findCommand(commands, 'setService')?.serviceTypeId ?? serviceTypeId) === serviceTypeId &&
    (findCommand(commands, 'selectVehicle')?.vehicleId ?? vehicleId) === vehicleId &&
    matchesFilter(slot, mergePreference(createSlotFilter(), preference ?? {}, [slot]))
  );
}

function answerRestatement(dialogue: Dialogue, commands: Command[]): void {
  dialogue.say('allSet');
  if (!hasCommand(commands, 'setSchedule'))
    dialogue.state.task = { ...createBookingTask(false), isDuplicateAllowed: true };
}

/** Details given with no request, such as "anything on Tuesday?", imply one. */
function startImpliedTask(dialogue: Dialogue, commands: Command[]): void {
  const { state } = dialogue;
  const bookedAppointment = dialogue.findAppointment(state.appointmentId);
  const isAboutVehicle = hasCommand(commands, 'setService', 'setVehicle', 'selectVehicle');

  if (bookedAppointment && !isAboutVehicle && hasCommand(commands, 'setSchedule', 'changeField')) {
    state.task = { type: 'reschedule', appointmentId: bookedAppointment.id, schedule: createSchedule() };
  } else if (isAboutVehicle || hasCommand(commands, 'setSchedule')) {
    startBooking(dialogue);
  }
}

/** The caller asks about a service's price or duration, or about work that has no service type of its own. */
function isServiceInquiry(commands: Command[]): boolean {
  const service = findCommand(commands, 'setService');
  if (!service) return false;

  const staffReason = findCommand(commands, 'requestStaff')?.reason;
  if (staffReason === 'question') return service.notes !== null || !hasCommand(commands, 'startFlow');
  return (
    (staffReason === 'price' || hasCommand(commands, 'askDuration')) && !hasCommand(commands, 'startFlow')
  );
}

function startTask(dialogue: Dialogue, commands: Command[]): void {
  const { state } = dialogue;
  const flow = findCommand(commands, 'startFlow')?.flow;
  if (flow === 'reschedule' || flow === 'cancel') return startAppointmentChange(dialogue, flow);

  // While an appointment is being moved, "book me for Thursday" gives its new time.
  const isNewBooking =
    flow === 'book' && (state.task?.type !== 'reschedule' || hasCommand(commands, 'setService'));
  if (!state.task && isServiceInquiry(commands)) state.task = createBookingTask(false);
  else if (isNewBooking) startBooking(dialogue);
  else if (!state.task && !hasCommand(commands, ...INQUIRY_COMMANDS)) startImpliedTask(dialogue, commands);
}

function applyBookingDetails(dialogue: Dialogue, task: BookingTask, commands: Command[]): void {
  const field = findCommand(commands, 'changeField')?.field;
  const service = findCommand(commands, 'setService');
  const vehicleId = findCommand(commands, 'selectVehicle')?.vehicleId;
  const vehicle = findCommand(commands, 'setVehicle');
  const preference = findCommand(commands, 'setSchedule');

  if (field) clearBookingField(dialogue, task, field);
  if (service || vehicleId || vehicle || preference) task.isReadBackDenied = false;
  if (preference) {
    task.isRequested = true;
    applyPreference(dialogue, task.schedule, preference);
  }
  if (vehicleId) selectVehicle(dialogue, task, vehicleId);
  else if (vehicle) describeVehicle(dialogue, task, vehicle);
  if (service) setService(dialogue, task, service);
}

function applyChangeDetails(dialogue: Dialogue, task: ChangeTask, commands: Command[]): void {
  const preference = findCommand(commands, 'setSchedule');
  const isCorrection =
    hasCommand(commands, 'setSchedule', 'changeField') && !hasCommand(commands, 'startFlow', 'confirm');
  if (task.type === 'cancel' && task.appointmentId && isCorrection) {
    correctCancellation(dialogue, task, preference?.dates?.map(String) ?? []);
  }
  if (hasCommand(commands, 'changeField')) task.schedule.needsPreference = true;

  const request = findCommand(commands, 'startFlow');
  const serviceTypeId = findCommand(commands, 'setService')?.serviceTypeId ?? request?.serviceTypeId;
  const namedAppointment = findNamedAppointment(dialogue, serviceTypeId, request?.date?.toString());
  const appointment = namedAppointment ?? inferAppointment(dialogue, task);
  if (preference) applyPreference(dialogue, task.schedule, preference, appointment?.slot);
  if (namedAppointment && namedAppointment.id !== task.appointmentId)
    selectAppointment(dialogue, task, namedAppointment);
  if (task.type === 'cancel' && hasCommand(commands, 'selectAllAppointments'))
    selectAllAppointments(dialogue, task);
}

/** Starts the task that `commands` ask for or imply, and gives it their details. */
export function applyTaskCommands(dialogue: Dialogue, commands: Command[]): void {
  const { state } = dialogue;
  if (isRestatingBooking(dialogue, commands)) return answerRestatement(dialogue, commands);

  const previousTask = state.task;
  startTask(dialogue, commands);
  const { task } = state;
  if (!task) return;

  if (task !== previousTask && (task.type !== 'book' || task.isRequested)) dialogue.acknowledge('canHelp');
  if (task.type === 'book') applyBookingDetails(dialogue, task, commands);
  else applyChangeDetails(dialogue, task, commands);
}

/** Offers to book the service that a caller named in the message for the person they asked for. */
export function offerBookingFromMessage(dialogue: Dialogue, commands: Command[]): void {
  const { state } = dialogue;
  const serviceTypeId = findCommand(commands, 'setService')?.serviceTypeId;
  if (!serviceTypeId || state.followUp?.reason !== 'personRequested' || !isCallerIdentified(dialogue)) return;
  state.task = { ...createBookingTask(false), serviceTypeId };
}

/** Answers the questions about the caller's own records, which wait until the caller is identified. */
async function answerLookups(dialogue: Dialogue): Promise<void> {
  for (const lookup of dialogue.state.pendingLookups.splice(0)) {
    dialogue.acknowledge('checking');
    dialogue.state.hasCompletedRequest = true;
    if (lookup === 'askRepairStatus') await tellRepairStatus(dialogue);
    else tellAppointments(dialogue);
  }
}

export async function advanceTask(dialogue: Dialogue): Promise<Question | null> {
  await answerLookups(dialogue);
  const { task } = dialogue.state;
  if (!task) return null;
  return task.type === 'book' ? advanceBooking(dialogue, task) : advanceAppointmentChange(dialogue, task);
}
