import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../src/db/database.ts';
import { savedReplies } from '../../src/db/schema/savedReplies.ts';
import type { StaffUserRow } from '../../src/db/schema/staff.ts';
import type { StaffRole } from '../../src/schemas/staff.ts';
import type { ServiceContext } from '../../src/services/context.ts';
import { toLocalDateTime } from '../../src/services/dealerships/businessHours.ts';
import { createDealership, type DealershipInput } from '../../src/services/dealerships/createDealership.ts';
import { findDealershipByNumber, listServiceTypes } from '../../src/services/dealerships/getDealership.ts';
import { recordImport } from '../../src/services/repairOrders/importHistory.ts';
import { createStaffUser } from '../../src/services/staff/staffMembers.ts';
import { addChatOrigin } from '../../src/services/webChat/chatOrigins.ts';
import { DEV_PASSWORD, DEV_PASSWORD_HASH } from '../logins.ts';
import { CALLERS } from './callers.ts';
import { CORRESPONDENTS } from './correspondents.ts';
import { buildRegularCustomers } from './regularCustomers.ts';
import { seedCustomer } from './seedCustomer.ts';
import type { SeedContext, StaffKey } from './types.ts';

export const SAMPLE_LOGINS = `Manager  alex@lakeside.example / ${DEV_PASSWORD}
Advisor  sam@lakeside.example / ${DEV_PASSWORD}`;

const SAMPLE_DEALERSHIP: DealershipInput = {
  name: 'Lakeside Motors',
  timezone: 'America/Chicago',
  dealershipNumber: '+13125550100',
  inboundMailbox: 'lakeside',
  aiQuestions: [
    {
      en: {
        question: 'Where are you located?',
        answer: 'We’re at 2400 Harbor Drive, just off the lakefront exit.',
      },
      es: {
        question: '¿Dónde están ubicados?',
        answer: 'Estamos en el 2400 de Harbor Drive, junto a la salida del lago.',
      },
      fr: {
        question: 'Où êtes-vous situés ?',
        answer: 'Nous sommes au 2400 Harbor Drive, tout près de la sortie du lac.',
      },
    },
    {
      en: {
        question: 'Do you have a shuttle?',
        answer: 'Yes. Our free shuttle runs on weekdays until 5 PM, within ten miles.',
      },
      es: {
        question: '¿Tienen servicio de transporte?',
        answer: 'Sí. Es gratuito, entre semana hasta las 5 de la tarde.',
      },
      fr: {
        question: 'Avez-vous une navette ?',
        answer:
          'Oui. Notre navette gratuite circule en semaine jusqu’à 17 heures, dans un rayon de dix milles.',
      },
    },
    {
      en: {
        question: 'Can I get a loaner car?',
        answer: 'We have loaners for repairs that take more than a day.',
      },
      es: {
        question: '¿Me pueden prestar un auto?',
        answer: 'Prestamos un auto cuando la reparación tarda más de un día.',
      },
      fr: {
        question: 'Puis-je avoir une voiture de courtoisie ?',
        answer: 'Nous prêtons une voiture quand la réparation dure plus d’une journée.',
      },
    },
  ].map((translations) => ({ id: randomUUID(), translations })),
};

const SAVED_REPLIES = [
  { title: 'Ready for pickup', body: 'Hi {customer}, your {vehicle} is ready for pickup. – {staff}' },
  {
    title: 'Waiting on parts',
    body: 'Hi {customer}, we’re waiting on a part for your {vehicle}. I’ll text you when it arrives.',
  },
  { title: 'Approve the estimate', body: 'Hi {customer}, may we go ahead with the work on your {vehicle}?' },
  { title: 'Thank you', body: 'Thanks for choosing {dealership}, {customer}!' },
];

/** Creates Lakeside Motors with a month of history that ends now. Does nothing if it exists. */
export async function seedSampleDealership(context: ServiceContext): Promise<void> {
  if (await findDealershipByNumber(context.db, SAMPLE_DEALERSHIP.dealershipNumber)) return;

  const today = toLocalDateTime(context.clock.now(), SAMPLE_DEALERSHIP.timezone).toPlainDate();
  const holidays = [
    { date: `${today.year}-12-25`, name: 'Christmas Day' },
    { date: `${today.year + 1}-01-01`, name: 'New Year’s Day' },
  ];

  await context.db.transaction(async (tx) => {
    const dealership = await createDealership(tx, { ...SAMPLE_DEALERSHIP, holidays });
    await tx
      .insert(savedReplies)
      .values(SAVED_REPLIES.map((reply) => ({ ...reply, dealershipId: dealership.id })));
    await addChatOrigin(tx, dealership.id, 'https://www.lakeside.example');

    const seedContext: SeedContext = {
      ...context,
      dealership,
      today,
      staff: await seedStaff(tx, dealership.id),
      serviceTypes: await listServiceTypes(tx, dealership.id),
    };
    const customers = [...CALLERS, ...CORRESPONDENTS, ...buildRegularCustomers(today)];
    for (const customer of customers) {
      await seedCustomer(seedContext, tx, customer);
    }

    const orderCount = customers.flatMap((customer) => customer.repairOrders ?? []).length;
    await recordImport(tx, {
      dealershipId: dealership.id,
      fileName: 'repair-orders.csv',
      orderCount,
      rejectedCount: 0,
    });
  });
}

async function seedStaff(tx: Transaction, dealershipId: string): Promise<SeedContext['staff']> {
  function createUser(key: StaffKey, name: string, role: StaffRole, mobile?: string): Promise<StaffUserRow> {
    return createStaffUser(tx, {
      dealershipId,
      name,
      role,
      mobile,
      email: `${key}@lakeside.example`,
      passwordHash: DEV_PASSWORD_HASH,
    });
  }

  return {
    alex: await createUser('alex', 'Alex Rivera', 'manager', '+13125550163'),
    sam: await createUser('sam', 'Sam Ortiz', 'advisor'),
    jordan: await createUser('jordan', 'Jordan Lee', 'advisor'),
    nina: await createUser('nina', 'Nina Patel', 'advisor'),
  };
}
