import type { ChatProfile } from '../../schemas/webChat.ts';
import type { ServiceContext } from '../context.ts';
import {
  getOpeningInterval,
  isOpenAt,
  toLocalDateTime,
  type Schedule,
} from '../dealerships/businessHours.ts';
import { getDealershipRow } from '../dealerships/getDealership.ts';

/** The widget names the next opening by its weekday, which is ambiguous beyond a week. */
const LOOKAHEAD_DAY_COUNT = 7;

export async function getChatProfile(context: ServiceContext, dealershipId: string): Promise<ChatProfile> {
  const dealership = await getDealershipRow(context.db, dealershipId);
  const now = context.clock.now();
  const isOpen = isOpenAt(dealership, now);
  return {
    dealershipName: dealership.name,
    dealershipNumber: dealership.dealershipNumber,
    isOpen,
    nextOpenAt: isOpen ? null : (findNextOpening(dealership, now)?.toISOString() ?? null),
    canText: context.gateways.sms !== null,
  };
}

function findNextOpening(schedule: Schedule, now: Date): Date | undefined {
  const today = toLocalDateTime(now, schedule.timezone).toPlainDate();
  for (let days = 0; days < LOOKAHEAD_DAY_COUNT; days++) {
    const interval = getOpeningInterval(schedule, today.add({ days }));
    if (interval && interval.start > now) return interval.start;
  }
  return undefined;
}
