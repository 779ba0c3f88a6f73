import type { Dialogue } from '../dialogue.ts';
import type { Schedule, Slot, SlotFilter } from '../dialogueState.ts';
import type { SchedulePreference } from '../interpreter/types.ts';
import type { Prompt, TemplatePrompt } from '../prompts/renderPrompts.ts';
import { createKeyMenu, type Question } from '../question.ts';
import { getSlotDate, getSlotDates, getSlotTime } from '../slots.ts';
import { takeMessage } from './followUp.ts';
import { searchSlots, type SlotSearch } from './slotSearch.ts';
import {
  acceptsAnyTime,
  createSlotFilter,
  matchesFilter,
  mergePreference,
  resolveOffset,
} from './slotSelection.ts';

export function createSchedule(): Schedule {
  return { filter: createSlotFilter(), needsPreference: false, offer: null, selectedSlot: null };
}

/** Discards the offer and the selection, so that slots are searched again with `filter`. */
export function resetSchedule(schedule: Schedule, filter: SlotFilter): void {
  Object.assign(schedule, createSchedule(), { filter });
}

/** Searches again for the selected slot, which yields its nearest alternatives if it is not open. */
export function recheckSchedule(schedule: Schedule): void {
  const slot = schedule.selectedSlot;
  const filter = slot
    ? createSlotFilter({
        dates: [getSlotDate(slot)],
        earliestTime: getSlotTime(slot),
        latestTime: getSlotTime(slot),
      })
    : schedule.filter;
  resetSchedule(schedule, filter);
}

/** `appointmentSlot` is what "later" and "the afternoon" refer to before any slot has been offered. */
export function applyPreference(
  dialogue: Dialogue,
  schedule: Schedule,
  preference: SchedulePreference,
  appointmentSlot?: Slot,
): void {
  const { selectedSlot, offer, needsPreference } = schedule;
  // An empty `dates` can also mean "the soonest", which only the first offer already is.
  const isOfferCurrent = offer && !needsPreference && (!preference.dates || offer.kind === 'soonest');
  if (isOfferCurrent && acceptsAnyTime(preference)) {
    schedule.selectedSlot ??= offer.slots[0] ?? null;
    return dialogue.acknowledge('great');
  }

  const currentSlots = selectedSlot
    ? [selectedSlot]
    : (offer?.slots ?? (appointmentSlot ? [appointmentSlot] : []));
  const isTimeChange = appointmentSlot && !offer && !selectedSlot && preference.time;
  const impliedDates = isTimeChange ? [getSlotDate(appointmentSlot)] : schedule.filter.dates;
  const filter = mergePreference(
    { ...schedule.filter, dates: impliedDates },
    resolveOffset(preference, currentSlots),
    currentSlots,
  );
  const isRestatement = selectedSlot && !needsPreference && matchesFilter(selectedSlot, filter);
  if (isRestatement) return;

  resetSchedule(schedule, filter);
  dialogue.acknowledge(currentSlots.length > 0 ? 'checking' : 'gotIt');
}

function askForPreference(schedule: Schedule): Question {
  const offerSoonest = (): void => resetSchedule(schedule, createSlotFilter());
  return {
    expectedAnswer: 'schedule',
    prompts: [{ key: 'askSchedule' }],
    retryPrompts: [{ key: 'askScheduleAgain' }, { key: 'askSchedule' }],
    onSkip: offerSoonest,
  };
}

function describeSlotKey(slot: Slot, previousSlot: Slot | undefined): TemplatePrompt {
  return previousSlot?.startsWith(getSlotDate(slot))
    ? { key: 'keyTime', values: { time: getSlotTime(slot) } }
    : { key: 'keySlot', values: { slots: [slot] } };
}

function askForSlot(
  dialogue: Dialogue,
  schedule: Schedule,
  { kind, slots }: NonNullable<Schedule['offer']>,
): Question {
  const offerKey = ({ soonest: 'offerSoonest', matching: 'offerSlots', nearest: 'offerNearest' } as const)[
    kind
  ];
  const offer: Prompt = { key: offerKey, values: { slots } };
  const choiceKey = slots.length === 1 ? 'askSingleSlot' : 'askWhichSlot';
  const [date] = getSlotDates(slots);

  const selectSlot = (index: number): void => {
    schedule.selectedSlot = slots[index] ?? null;
    dialogue.acknowledge('great');
  };
  const offerOtherTimes = (): void => {
    const excludedSlots = [...schedule.filter.excludedSlots, ...slots];
    resetSchedule(schedule, createSlotFilter({ afterSlot: `${date}T00:00`, excludedSlots }));
  };
  const offerNextDay = (): void => resetSchedule(schedule, createSlotFilter({ afterSlot: `${date}T23:59` }));

  return {
    expectedAnswer: 'slot',
    offeredSlots: slots,
    prompts: [offer, { key: kind === 'matching' ? choiceKey : 'askSlotOrOtherDay' }],
    retryPrompts: [offer, { key: 'askSlotAgain' }],
    keypad: createKeyMenu([
      ...slots.map((slot, index) => ({
        prompt: describeSlotKey(slot, slots[index - 1]),
        onSelect: () => selectSlot(index),
      })),
      { prompt: { key: 'keyOtherTimes' }, onSelect: offerOtherTimes },
      { prompt: { key: 'keyOtherDay' }, onSelect: offerNextDay },
    ]),
    onSelectSlot: selectSlot,
    // A bare yes to two times takes the first. The read-back lets the caller correct that.
    onConfirm: () => selectSlot(0),
    onDeny: () => {
      schedule.needsPreference = true;
      dialogue.acknowledge('noProblem');
    },
  };
}

/**
 * Returns the next question about the time. Returns null once a slot is selected,
 * or when nothing is open, in which case the task has become a message.
 */
export async function advanceSchedule(
  dialogue: Dialogue,
  schedule: Schedule,
  search: SlotSearch,
): Promise<Question | null> {
  if (schedule.needsPreference) {
    if (!dialogue.state.usesKeypad) return askForPreference(schedule);
    resetSchedule(schedule, createSlotFilter());
  }
  if (!schedule.selectedSlot && !schedule.offer) await searchSlots(dialogue, schedule, search);
  if (schedule.selectedSlot) return null;
  if (schedule.offer) return askForSlot(dialogue, schedule, schedule.offer);

  dialogue.say('noOpenSlots');
  takeMessage(dialogue, 'messageTaken');
  return null;
}
