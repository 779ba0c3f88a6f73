import type { Dialogue } from '../dialogue.ts';
import type { Schedule, Slot, SlotFilter } from '../dialogueState.ts';
import { addDays, getSlotDate, getSlotDates, getSlotTime } from '../slots.ts';
import { getHoursOnDate } from './hours.ts';
import {
  createSlotFilter,
  getTimeDistance,
  hasExactTime,
  hasTimeBound,
  isUnrestricted,
  matchesFilter,
  selectMatchingSlots,
  selectNearestSlots,
} from './slotSelection.ts';

const MAX_DAYS_AHEAD = 183;
const SEARCH_DAYS = 21;
/** Alternatives may precede the requested date by this many days. */
const LOOKBACK_DAYS = 2;
const SPOKEN_OFFER_COUNT = 2;
const KEYPAD_OFFER_COUNT = 3;

export interface SlotSearch {
  serviceTypeId: string;
  /** The appointment being moved. */
  appointment?: { id: string; slot: Slot };
}

async function findOpenSlots(dialogue: Dialogue, filter: SlotFilter, search: SlotSearch): Promise<Slot[]> {
  const requestedDate = filter.dates[0] ?? getSlotDate(filter.afterSlot ?? filter.beforeSlot ?? dialogue.now);
  const lookbackDate = addDays(requestedDate, -LOOKBACK_DAYS);
  const fromDate = lookbackDate > dialogue.today ? lookbackDate : dialogue.today;
  const slots = await dialogue.records.findOpenSlots({
    serviceTypeId: search.serviceTypeId,
    from: fromDate,
    to: addDays(fromDate, SEARCH_DAYS),
    excludedAppointmentId: search.appointment?.id,
  });
  return slots.filter((slot) => slot !== search.appointment?.slot);
}

function explainMismatch(dialogue: Dialogue, filter: SlotFilter): void {
  const day = filter.dates.length === 1 ? filter.dates[0] : undefined;
  const hours = day ? getHoursOnDate(dialogue, day) : null;
  const isOutsideHours =
    hours && ((filter.earliestTime ?? '') >= hours.close || (filter.latestTime ?? '24:00') < hours.open);

  dialogue.acknowledgement = 'checking';
  if (filter.beforeSlot) dialogue.say('nothingEarlier');
  else if (day && !hours) dialogue.say('dayClosed', { day });
  else if (day === dialogue.today && hours && getSlotTime(dialogue.now) >= hours.close)
    dialogue.say('closedNow');
  else if (isOutsideHours) dialogue.say('dayHours', { day, hours });
  else if (day && !hasTimeBound(filter)) dialogue.say('dayUnavailable', { day });
  else dialogue.say('timeUnavailable');
}

/** Later answers refine the alternatives, so a time that they do not meet is dropped from the filter. */
function offerAlternatives(schedule: Schedule, slots: Slot[]): void {
  const { earliestTime, latestTime, excludedDates } = schedule.filter;
  const isTimeMet = slots.every((slot) => getTimeDistance(slot, schedule.filter) === 0);
  const timeRange = isTimeMet ? { earliestTime, latestTime } : {};
  schedule.filter = createSlotFilter({ dates: getSlotDates(slots), excludedDates, ...timeRange });
  schedule.offer = { kind: 'nearest', slots };
}

/** A caller who moves an appointment to another day most often wants it at the same time. */
function findSameTimeSlot(
  openSlots: Slot[],
  filter: SlotFilter,
  { appointment }: SlotSearch,
): Slot | undefined {
  if (!appointment || filter.dates.length === 0) return undefined;
  return openSlots.find(
    (slot) => getSlotTime(slot) === getSlotTime(appointment.slot) && matchesFilter(slot, filter),
  );
}

/** Sets `selectedSlot` for an exact time that is open, otherwise `offer`. Sets neither when nothing is open. */
export async function searchSlots(dialogue: Dialogue, schedule: Schedule, search: SlotSearch): Promise<void> {
  // Spoken dates have no year, so a date that has just passed would otherwise be booked a year ahead.
  if ((schedule.filter.dates[0] ?? '') > addDays(dialogue.today, MAX_DAYS_AHEAD)) {
    dialogue.say('tooFarAhead');
    schedule.filter = createSlotFilter();
  }

  const { filter } = schedule;
  const offerCount = dialogue.state.usesKeypad ? KEYPAD_OFFER_COUNT : SPOKEN_OFFER_COUNT;
  const openSlots = await findOpenSlots(dialogue, filter, search);
  const sameTimeSlot = findSameTimeSlot(openSlots, filter, search);
  const slots = sameTimeSlot ? [sameTimeSlot] : selectMatchingSlots(openSlots, filter, offerCount);

  if (slots[0] && hasExactTime(filter)) {
    schedule.selectedSlot = slots[0];
    dialogue.say('timeAvailable');
  } else if (slots[0]) {
    schedule.offer = { kind: isUnrestricted(filter) ? 'soonest' : 'matching', slots };
  } else if (openSlots.length > 0) {
    if (!dialogue.hasSaid('slotTaken')) explainMismatch(dialogue, filter);
    offerAlternatives(schedule, selectNearestSlots(openSlots, filter, offerCount));
  }
}
