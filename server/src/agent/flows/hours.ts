import { Temporal } from 'temporal-polyfill';
import type { BusinessHours } from '../../schemas/dealership.ts';
import { getOpeningHours } from '../../services/dealerships/businessHours.ts';
import type { Dialogue } from '../dialogue.ts';
import type { Slot } from '../dialogueState.ts';
import { addDays, getSlotTime } from '../slots.ts';

const UPCOMING_DAY_COUNT = 8;

export function getHoursOnDate(dialogue: Dialogue, date: string): BusinessHours | null {
  return getOpeningHours(dialogue.dealership, Temporal.PlainDate.from(date));
}

export function isOpenNow(dialogue: Dialogue): boolean {
  const hours = getHoursOnDate(dialogue, dialogue.today);
  const time = getSlotTime(dialogue.now);
  return hours !== null && hours.open <= time && time < hours.close;
}

function listUpcomingDates(dialogue: Dialogue): string[] {
  return Array.from({ length: UPCOMING_DAY_COUNT }, (_item, dayOffset) => addDays(dialogue.today, dayOffset));
}

function tellNextOpening(dialogue: Dialogue, after: Slot): void {
  const nextOpening = listUpcomingDates(dialogue)
    .flatMap((date) => {
      const hours = getHoursOnDate(dialogue, date);
      return hours ? `${date}T${hours.open}` : [];
    })
    .find((opening) => opening > after);
  if (nextOpening) dialogue.say('nextOpening', { slots: [nextOpening] });
}

function tellWeeklyHours(dialogue: Dialogue): void {
  const { businessHours, holidays } = dialogue.dealership;
  if (businessHours.length === 0) return dialogue.say('dayClosed', { day: dialogue.today });

  dialogue.say('weeklyHours', { weeklyHours: businessHours });
  const upcomingDates = listUpcomingDates(dialogue);
  for (const { date } of holidays) {
    if (upcomingDates.includes(date)) dialogue.say('dayClosed', { day: date });
  }
  if (!isOpenNow(dialogue)) tellNextOpening(dialogue, dialogue.now);
}

function tellDayHours(dialogue: Dialogue, day: string): void {
  const hours = getHoursOnDate(dialogue, day);
  if (hours && dialogue.now < `${day}T${hours.close}`) return dialogue.say('dayHours', { day, hours });

  dialogue.say(hours ? 'closedNow' : 'dayClosed', { day });
  tellNextOpening(dialogue, hours ? dialogue.now : `${day}T00:00`);
}

export function tellHours(dialogue: Dialogue, day?: string): void {
  dialogue.acknowledge(day ? 'checking' : 'sure');
  if (day) tellDayHours(dialogue, day);
  else tellWeeklyHours(dialogue);
  dialogue.addSummary('hoursGiven');
  dialogue.state.hasCompletedRequest = true;
  dialogue.state.openTopic = dialogue.state.task ? null : 'hours';
}
