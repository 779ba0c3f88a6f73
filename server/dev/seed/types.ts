import type { Temporal } from 'temporal-polyfill';
import type { DealershipRow, ServiceTypeRow } from '../../src/db/schema/dealerships.ts';
import type { StaffUserRow } from '../../src/db/schema/staff.ts';
import type { ServiceContext } from '../../src/services/context.ts';
import type { SampleFileName } from './sampleFiles.ts';

export type StaffKey = 'alex' | 'sam' | 'jordan' | 'nina';

export interface SeedContext extends ServiceContext {
  dealership: DealershipRow;
  staff: Record<StaffKey, StaffUserRow>;
  serviceTypes: ServiceTypeRow[];
  today: Temporal.PlainDate;
}

/** Minutes before now, or a local "HH:mm" time a number of days ago. */
export type SampleTime = number | [daysAgo: number, time: string];

export interface SampleMessage {
  at: SampleTime;
  /** A message with no author is the customer's. */
  author?: StaffKey | 'ai';
  body: string;
  files?: SampleFileName[];
  quotedText?: string;
  isNote?: boolean;
}

export interface SampleCall {
  at: SampleTime;
  handledBy: StaffKey | 'ai' | 'missed';
  durationSec: number;
  summary?: string;
  /** Alternates between the AI, which speaks first, and the caller. */
  transcript?: string[];
  hasBooking?: boolean;
}

export interface SampleConversation {
  channel: 'phone' | 'email' | 'webchat';
  subject?: string;
  assignee?: StaffKey;
  isUnread?: boolean;
  isClosed?: boolean;
  needsAttention?: boolean;
  timeline: (SampleMessage | SampleCall)[];
}

export interface SampleAppointment {
  /** Counts only the days on which the dealership is open; 0 is the first from today. */
  openDayIndex: number;
  time: string;
  service: string;
  status: 'booked' | 'confirmed' | 'cancelled';
  bookedBy: 'ai' | 'staff';
  notes?: string;
}

export interface SampleCustomer {
  name: string | null;
  phone?: string;
  email?: string;
  language?: string;
  vehicle?: { year: number; model: string; mileage: number; vin: string };
  repairOrders?: {
    roNumber: string;
    daysAgo: number;
    isOpen?: boolean;
    lines: [description: string, amountCents: number][];
  }[];
  appointment?: SampleAppointment;
  conversation?: SampleConversation;
}
