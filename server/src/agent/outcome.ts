import { sortBy } from 'es-toolkit';
import type { AgentOutcome, AgentProgress } from './agentSession.ts';
import type { Dialogue } from './dialogue.ts';
import type { CallerVehicle, Slot, SummarySentence } from './dialogueState.ts';
import type { SummaryKey } from './prompts/locale.ts';
import { getSlotInstant } from './slots.ts';

/** The inbox shows only the start of a summary, so danger and appointments lead and answered questions trail. */
const SUMMARY_RANKS: Record<string, number> = {
  emergency: 0,
  possibleEmergency: 0,
  booked: 1,
  bookedWithVehicle: 1,
  rescheduled: 1,
  cancelled: 1,
  bookingUnfinished: 1,
  serviceBookingUnfinished: 1,
  notes: 1,
  noteAdded: 1,
  hoursGiven: 3,
  questionAnswered: 3,
  appointmentChecked: 3,
} satisfies Partial<Record<SummaryKey, number>>;
const DEFAULT_SUMMARY_RANK = 2;

/** Returns no sentence when there is no task, or when the caller has not asked for the booking on offer. */
export function summarizeUnfinishedTask(dialogue: Dialogue): SummarySentence[] {
  const { task } = dialogue.state;
  if (!task) return [];
  if (task.type !== 'book') return [dialogue.formatSummary(`${task.type}Unfinished`)];
  if (!task.isRequested) return [];

  const service = dialogue.findServiceType(task.serviceTypeId)?.name;
  return [
    dialogue.formatSummary(service ? 'serviceBookingUnfinished' : 'bookingUnfinished', { service }),
    ...task.notes.map((text) => dialogue.formatSummary('notes', { text })),
  ];
}

export function getOutcome(dialogue: Dialogue): AgentOutcome {
  const { state } = dialogue;
  const unfinishedSentences = summarizeUnfinishedTask(dialogue);
  if (state.pendingLookups.length > 0 && state.candidateCustomers.length > 0) {
    unfinishedSentences.push(dialogue.formatSummary('callerUnknown'));
  }
  const hasFailed =
    state.failureCount > 0 || state.summarySentences.some(({ key }) => key === 'unrecognized');
  if (state.unrecognizedRequest || (hasFailed && !state.task && !state.hasCompletedRequest)) {
    unfinishedSentences.push(dialogue.formatSummary('notUnderstood'));
  }
  if (state.safetyConcern) {
    unfinishedSentences.push(dialogue.formatSummary('possibleEmergency', { text: state.safetyConcern }));
  }
  const unfinishedReason = state.safetyConcern ? 'possibleEmergency' : 'abandoned';

  // The words of a safety concern are quoted once.
  const concernQuote = dialogue.formatSummary('unrecognized', { text: state.safetyConcern ?? '' }).text;
  const sentences = sortBy(
    [...state.summarySentences.filter(({ text }) => text !== concernQuote), ...unfinishedSentences],
    [({ key }) => SUMMARY_RANKS[key] ?? DEFAULT_SUMMARY_RANK],
  );
  if (sentences.length === 0) sentences.push(dialogue.formatSummary('noRequest'));
  return {
    summary: sentences.map(({ text }) => text).join(' '),
    language: state.unsupportedLanguage ?? (state.isLanguageConfirmed ? state.language : null),
    attentionReason: state.attentionReason ?? (unfinishedSentences.length > 0 ? unfinishedReason : null),
    appointmentId: state.appointmentId,
    customerId: state.caller.customerId,
  };
}

function formatProgress(
  dialogue: Dialogue,
  service?: string,
  vehicle?: CallerVehicle | null,
  slot?: Slot | null,
): AgentProgress {
  const { timezone } = dialogue.dealership;
  return {
    service: service ?? null,
    vehicle: vehicle ? [vehicle.year, vehicle.model ?? vehicle.make].filter(Boolean).join(' ') : null,
    time: slot ? getSlotInstant(slot, timezone).toISOString() : null,
  };
}

export function getProgress(dialogue: Dialogue): AgentProgress {
  const { task, appointmentId } = dialogue.state;
  if (task?.type === 'book') {
    const service = dialogue.findServiceType(task.serviceTypeId)?.name;
    return formatProgress(dialogue, service, task.vehicle, task.schedule.selectedSlot);
  }

  const appointment = dialogue.findAppointment(task ? task.appointmentId : appointmentId);
  if (!appointment) return formatProgress(dialogue);
  const slot = task?.type === 'reschedule' ? task.schedule.selectedSlot : appointment.slot;
  return formatProgress(dialogue, appointment.serviceName, dialogue.findVehicle(appointment.vehicleId), slot);
}
