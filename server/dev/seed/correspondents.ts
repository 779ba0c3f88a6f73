import type { SampleCustomer } from './types.ts';

const WARRANTY_QUESTION =
  'Hello, my Civic needed a jump twice this week. Is the battery covered by warranty? The roadside report is attached.';

/** Customers whose latest contact is a text, an email or a web chat. */
export const CORRESPONDENTS: SampleCustomer[] = [
  {
    name: 'Marcus Bell',
    phone: '+13125550117',
    email: 'marcus.bell@example.com',
    vehicle: { year: 2022, model: 'Accord', mileage: 38_410, vin: '1HGCM82633A004352' },
    repairOrders: [
      {
        roNumber: 'R10442',
        daysAgo: 0,
        isOpen: true,
        lines: [
          ['Front pads and rotors', 48_600],
          ['Oil change', 6995],
        ],
      },
      { roNumber: 'R09817', daysAgo: 170, lines: [['30,000-mile service', 32_900]] },
      { roNumber: 'R09102', daysAgo: 358, lines: [['Oil change', 6995]] },
    ],
    appointment: {
      openDayIndex: 23,
      time: '10:30',
      service: 'Tire rotation',
      status: 'confirmed',
      bookedBy: 'staff',
    },
    conversation: {
      channel: 'phone',
      assignee: 'alex',
      isUnread: true,
      timeline: [
        { at: 47, body: 'Morning! Any news on the brakes?' },
        {
          at: 29,
          author: 'alex',
          body: 'Front pads are at 2 mm and the rotors are scored. Both come to $486.',
          files: ['rotor.jpg', 'brake-pad.jpg'],
        },
        { at: 14, body: 'Ouch. Thanks for the photos.' },
        { at: 13, body: 'Go ahead with the rotors too' },
        { at: 11, author: 'sam', body: 'Rotors are in stock.', isNote: true },
      ],
    },
  },
  {
    name: 'Owen Park',
    phone: '+13125550172',
    email: 'owen.park@example.com',
    vehicle: { year: 2020, model: 'Ridgeline', mileage: 52_760, vin: '5FPYK3F54LB012290' },
    conversation: {
      channel: 'email',
      subject: '2026 Honda Passport',
      isUnread: true,
      needsAttention: true,
      timeline: [
        {
          at: 16,
          body: 'Do you have the Passport in blue, and what would you give me for the Ridgeline? Evenings are best.',
        },
      ],
    },
  },
  {
    name: 'Hannah Lindqvist',
    phone: '+13125550156',
    vehicle: { year: 2021, model: 'Civic', mileage: 44_120, vin: '2HGFC2F69MH530418' },
    repairOrders: [{ roNumber: 'R10439', daysAgo: 0, isOpen: true, lines: [['Tire repair', 3900]] }],
    conversation: {
      channel: 'phone',
      assignee: 'nina',
      timeline: [
        { at: 228, body: 'Found this in my rear tire 😩 Can it be patched?', files: ['tire.jpg'] },
        {
          at: 224,
          author: 'nina',
          body: 'Yes, that is far enough from the sidewall. Come by any time and we’ll fit you in.',
        },
      ],
    },
  },
  {
    name: 'Priya Nair',
    phone: '+13125550109',
    email: 'priya.nair@example.com',
    vehicle: { year: 2024, model: 'Civic', mileage: 18_950, vin: '2HGFE2F58RH502961' },
    appointment: {
      openDayIndex: 3,
      time: '10:30',
      service: 'Battery test',
      status: 'confirmed',
      bookedBy: 'staff',
    },
    conversation: {
      channel: 'email',
      subject: 'Battery warranty question',
      assignee: 'sam',
      timeline: [
        { at: [1, '16:18'], body: WARRANTY_QUESTION, files: ['roadside-report.pdf'] },
        {
          at: [1, '16:31'],
          author: 'sam',
          body: 'Hi Priya, yes, it is covered. We can test it any morning next week, and it takes about 30 minutes.',
          quotedText: `Priya Nair wrote:\n> ${WARRANTY_QUESTION}`,
        },
      ],
    },
  },
  {
    name: null,
    phone: '+13125550148',
    conversation: {
      channel: 'webchat',
      timeline: [
        { at: [1, '13:02'], body: 'How late does your shuttle run?' },
        { at: [1, '13:04'], author: 'alex', body: 'The shuttle runs until 5 PM.' },
      ],
    },
  },
  {
    name: 'Tom Okafor',
    phone: '+13125550153',
    vehicle: { year: 2021, model: 'Pilot', mileage: 57_040, vin: '5FNYF6H59MB088317' },
    repairOrders: [
      {
        roNumber: 'R10418',
        daysAgo: 2,
        lines: [
          ['Four tires, mounted and balanced', 98_400],
          ['Coupon', -5000],
        ],
      },
    ],
    appointment: {
      openDayIndex: 3,
      time: '13:00',
      service: 'Alignment',
      status: 'confirmed',
      bookedBy: 'ai',
    },
    conversation: {
      channel: 'phone',
      assignee: 'alex',
      timeline: [
        { at: [2, '11:40'], body: 'Will the tires be on before 2? I have school pickup.' },
        { at: [2, '11:43'], author: 'alex', body: 'They’re going on now.' },
        { at: [2, '13:10'], author: 'alex', body: 'Your Pilot is ready for pickup.' },
      ],
    },
  },
  {
    name: 'Grace Kim',
    phone: '+13125550127',
    email: 'grace.kim@example.com',
    vehicle: { year: 2018, model: 'Odyssey', mileage: 88_615, vin: '5FNRL6H72JB065902' },
    appointment: {
      openDayIndex: 3,
      time: '08:00',
      service: 'Diagnostic',
      status: 'confirmed',
      bookedBy: 'staff',
      notes: 'Sliding door sticks halfway.',
    },
    conversation: {
      channel: 'email',
      subject: 'Sliding door claim',
      timeline: [
        {
          at: [3, '09:20'],
          body: 'The warranty company approved the door diagnosis, and my claim number is 4352-118, thanks',
        },
        {
          at: [3, '09:34'],
          author: 'jordan',
          body: 'Thanks, Grace. I’ve added it to your visit, so there is nothing to pay up front.',
        },
      ],
    },
  },
  {
    name: 'Bea',
    conversation: {
      channel: 'webchat',
      isClosed: true,
      timeline: [
        { at: [4, '12:15'], body: 'Do you service hybrids bought somewhere else?' },
        {
          at: [4, '12:16'],
          author: 'nina',
          body: 'We do, and warranty work too. Would you like to book a visit?',
        },
        { at: [4, '12:18'], body: 'Not yet, just checking. Thanks!' },
      ],
    },
  },
];
