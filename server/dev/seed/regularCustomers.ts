import { range } from 'es-toolkit';
import type { Temporal } from 'temporal-polyfill';
import { AI_GREETING } from './callers.ts';
import type { SampleAppointment, SampleCall, SampleConversation, SampleCustomer, StaffKey } from './types.ts';

const NAMES =
  `Aisha Rahman, Ben Kowalski, Carla Mendes, Derek Olsen, Elena Petrova, Frank DiNapoli, Gloria Tate,
  Hiro Tanaka, Imani Brooks, Jack Donnelly, Keisha Grant, Leo Marchetti, Maya Goldberg, Nate Ferris, Olivia Chen,
  Pablo Reyes, Quinn Harper, Rosa Delgado, Sean Murphy, Tessa Vaughn, Umar Siddiqui, Vera Novak, Walter Boyd,
  Ximena Cruz, Yusuf Demir, Zoe Anders, Andre Baptiste, Bonnie Schultz, Caleb Wright, Diane Foster`.split(
    /,\s+/,
  );

/** The remaining customers have no conversation, as after a repair order import. */
const CONVERSATION_COUNT = 28;
const CALL_HISTORY_DAYS = 30;
const SUNDAY = 7;

const STAFF_KEYS: StaffKey[] = ['sam', 'jordan', 'nina', 'sam', 'alex'];
const MODELS = ['Accord', 'Civic', 'CR-V', 'Pilot', 'HR-V', 'Odyssey', 'Passport'];
const SERVICES = [
  'Oil change',
  'Tire rotation',
  'Brake inspection',
  'Oil change',
  'Alignment',
  'Battery test',
  'Recall',
];
const APPOINTMENT_TIMES = ['08:00', '09:30', '11:30', '12:30', '10:30'];
const TEXT_EXCHANGES: [question: string, answer: string][] = [
  ['Can I drop the car off the night before?', 'Of course. The key drop is beside the service door.'],
  ['Is there a loaner I could use?', 'I’ve reserved one for you. Bring your license and insurance card.'],
  [
    'The tire pressure light is back on.',
    'That’s common in the cold. We’ll check all four while you’re here.',
  ],
  ['Could you look at the wipers too?', 'Added to your visit.'],
  ['Do I need to bring both keys?', 'One is enough.'],
  ['Can I wait there while it’s done?', 'Yes. The lounge has coffee and Wi-Fi.'],
  ['Could you send me the last invoice?', 'It’s on its way to your email.'],
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** The customers who fill the week's appointments and the month's calls. The result depends only on `today`. */
export function buildRegularCustomers(today: Temporal.PlainDate): SampleCustomer[] {
  return NAMES.map((name, index) => {
    const appointment: SampleAppointment = {
      openDayIndex: getCyclicItem([0, 1, 2, 4, 5, 6], index),
      time: getCyclicItem(APPOINTMENT_TIMES, Math.floor(index / 6)),
      service: getCyclicItem(SERVICES, index),
      status: getCyclicItem<SampleAppointment['status']>(
        ['confirmed', 'booked', 'confirmed', 'confirmed', 'booked'],
        index,
      ),
      bookedBy: index % 4 === 1 ? 'ai' : 'staff',
    };
    return {
      name,
      phone: `+1773555${String(110 + index).padStart(4, '0')}`,
      email: `${name.toLowerCase().replace(' ', '.')}@example.com`,
      vehicle: {
        year: 2025 - (index % 9),
        model: getCyclicItem(MODELS, index),
        mileage: 14_200 + (index % 9) * 11_300 + index * 70,
        vin: `19XFC2F5${index % 10}LE${210_000 + index * 7919}`,
      },
      repairOrders: [
        {
          roNumber: `R${10_100 + index * 9}`,
          daysAgo: 120 - index * 3,
          lines: [
            ['Oil change', 6995],
            ['Tire rotation', 2995],
          ],
        },
      ],
      appointment,
      conversation: index < CONVERSATION_COUNT ? buildConversation(index, appointment, today) : undefined,
    };
  });
}

function buildConversation(
  index: number,
  appointment: SampleAppointment,
  today: Temporal.PlainDate,
): SampleConversation {
  const lastContactDaysAgo = 1 + Math.floor(index / 4);
  const author = getCyclicItem(STAFF_KEYS, index);
  const [question, answer] = getCyclicItem(TEXT_EXCHANGES, index);
  const isSunday = (daysAgo: number): boolean => today.subtract({ days: daysAgo }).dayOfWeek === SUNDAY;
  const callsOnSundays = index % 6 === 0;
  const calls = range(lastContactDaysAgo, CALL_HISTORY_DAYS, 3 + (index % 7))
    .reverse()
    .filter((daysAgo) => callsOnSundays || !isSunday(daysAgo))
    .map((daysAgo) => buildCall(index, daysAgo, isSunday(daysAgo)));

  const lastContact: SampleConversation['timeline'] =
    appointment.bookedBy === 'ai'
      ? [buildBookingCall(lastContactDaysAgo, appointment)]
      : [
          { at: [lastContactDaysAgo, `11:${10 + index}`], body: question },
          { at: [lastContactDaysAgo, `11:${12 + index + (index % 6)}`], author, body: answer },
        ];
  return {
    channel: 'phone',
    assignee: index % 3 === 0 ? author : undefined,
    isClosed: lastContactDaysAgo > 3,
    timeline: [...calls, ...lastContact],
  };
}

function buildCall(customerIndex: number, daysAgo: number, isClosedDay: boolean): SampleCall {
  const variant = customerIndex * 11 + daysAgo * 3;
  const at: SampleCall['at'] = [daysAgo, `09:${10 + (variant % 50)}`];
  if (variant % 41 === 0) return { at, handledBy: 'missed', durationSec: 0 };
  if (!isClosedDay && variant % 7 > 1)
    return { at, handledBy: getCyclicItem(STAFF_KEYS, variant), durationSec: 65 + (variant % 240) };

  return {
    at,
    handledBy: 'ai',
    durationSec: 26,
    summary: 'Asked for the Saturday hours.',
    transcript: [AI_GREETING, 'Are you open on Saturday?', 'On Saturday we’re open from 8 AM to 2 PM.'],
  };
}

function buildBookingCall(daysAgo: number, { service, time }: SampleAppointment): SampleCall {
  return {
    at: [daysAgo, '11:52'],
    handledBy: 'ai',
    durationSec: 67,
    hasBooking: true,
    summary: `${service} booked for {weekday}.`,
    transcript: [
      AI_GREETING,
      `${service}, please. Anything on {weekday}?`,
      `On {weekday} I have ${time.replace(/^0/, '')}. Shall I book it?`,
      'Yes, that works.',
      'You’re booked. I’ll text you a confirmation.',
    ],
  };
}
