import type { SampleCustomer } from './types.ts';

export const AI_GREETING =
  'Thanks for calling Lakeside Motors. I’m the virtual assistant, and this call is transcribed. How can I help?';

/** Customers whose latest contact is a call. */
export const CALLERS: SampleCustomer[] = [
  {
    name: 'Dana Whitfield',
    phone: '+13125550124',
    vehicle: { year: 2020, model: 'Odyssey', mileage: 74_300, vin: '5FNRL6H78LB041127' },
    repairOrders: [{ roNumber: 'R09655', daysAgo: 210, lines: [['Timing belt and water pump', 124_000]] }],
    conversation: {
      channel: 'phone',
      isUnread: true,
      needsAttention: true,
      timeline: [
        {
          at: 9,
          handledBy: 'ai',
          durationSec: 58,
          summary:
            'Asked for a person about a coolant leak under the Odyssey, and wants to know if it is safe to drive.',
          transcript: [
            AI_GREETING,
            'Can I talk to someone in service, please?',
            'Everyone is helping other customers right now. What should I tell the team?',
            'There’s a puddle of coolant under my Odyssey and I need to know if it’s safe to drive.',
            'Got it. I’ve passed that on, and the team will call you back at this number.',
          ],
        },
      ],
    },
  },
  {
    name: 'Lucía Herrera',
    phone: '+13125550131',
    language: 'es',
    vehicle: { year: 2019, model: 'CR-V', mileage: 61_200, vin: '2HKRW2H59KH671846' },
    repairOrders: [
      {
        roNumber: 'R09731',
        daysAgo: 185,
        lines: [
          ['Oil change', 6995],
          ['Cabin air filter', 4900],
        ],
      },
    ],
    appointment: { openDayIndex: 3, time: '09:00', service: 'Oil change', status: 'booked', bookedBy: 'ai' },
    conversation: {
      channel: 'phone',
      timeline: [
        {
          at: 174,
          handledBy: 'ai',
          durationSec: 72,
          hasBooking: true,
          summary: 'Lucía called in Spanish to book an oil change for her 2019 CR-V.',
          transcript: [
            AI_GREETING,
            'Hola, necesito un cambio de aceite.',
            'Claro. ¿Es para su Honda CR-V 2019?',
            'Sí. ¿Tienen algo el {weekday} temprano?',
            'El {weekday} tengo a las 8:00 o a las 9:00. ¿Cuál prefiere?',
            'A las nueve.',
            'Cambio de aceite para su CR-V, el {weekday} a las 9:00. ¿Lo reservo?',
            'Sí, por favor.',
            'Listo. Le envío la confirmación por mensaje de texto.',
          ],
        },
        {
          at: 172,
          author: 'ai',
          body: 'Su cita: cambio de aceite, {weekday}, 9:00. Responda SÍ para confirmar.',
        },
      ],
    },
  },
  {
    name: 'Étienne Moreau',
    phone: '+13125550139',
    language: 'fr',
    vehicle: { year: 2023, model: 'HR-V', mileage: 21_480, vin: '3CZRZ2H52PM718204' },
    appointment: {
      openDayIndex: 2,
      time: '11:00',
      service: 'Tire rotation',
      status: 'booked',
      bookedBy: 'ai',
    },
    conversation: {
      channel: 'phone',
      timeline: [
        {
          at: [2, '20:41'],
          handledBy: 'ai',
          durationSec: 64,
          hasBooking: true,
          summary: 'Étienne called in French to book a tire rotation for his 2023 HR-V.',
          transcript: [
            AI_GREETING,
            'Bonsoir, je voudrais une permutation des pneus {weekday} à onze heures.',
            'Permutation des pneus pour votre HR-V, {weekday} à 11 h. Je réserve ?',
            'Oui, merci.',
            'C’est réservé. Je vous envoie la confirmation par texto.',
          ],
        },
      ],
    },
  },
  {
    name: 'Ray Salazar',
    phone: '+13125550142',
    vehicle: { year: 2017, model: 'Fit', mileage: 104_900, vin: 'JHMGK5H57HS018833' },
    repairOrders: [{ roNumber: 'R04352', daysAgo: 21, lines: [['Serpentine belt', 21_400]] }],
    appointment: {
      openDayIndex: 4,
      time: '08:30',
      service: 'Brake inspection',
      status: 'booked',
      bookedBy: 'staff',
      notes: 'Needs the shuttle.',
    },
    conversation: {
      channel: 'phone',
      isClosed: true,
      timeline: [{ at: [21, '10:05'], handledBy: 'jordan', durationSec: 204 }],
    },
  },
];
