import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { customers } from '../../db/schema/customers.ts';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import { insertConversation } from '../conversations/conversationRecords.ts';
import { publishCustomerChange } from '../customers/customerRecords.ts';
import { findOrCreateNamedCustomer } from '../customers/findOrCreateNamedCustomer.ts';
import { appendCustomerMessage } from '../messages/appendCustomerMessage.ts';
import { sanitizeLine } from '../messages/sanitizeText.ts';
import { storeMessageId } from './emailThreads.ts';
import type { SalesLead } from './parseAdfLeads.ts';

interface SalesLeadInput {
  dealership: DealershipRow;
  lead: SalesLead;
  /** The Message-ID of the provider's email. */
  messageId: string;
  mediaIds: string[];
  now: Date;
}

const MAX_LINE_LENGTH = 100;

const LABELS = {
  en: { inquiry: 'Vehicle inquiry', interest: 'Interested in', tradeIn: 'Trade-in' },
  es: { inquiry: 'Consulta de vehículo', interest: 'Le interesa', tradeIn: 'Vehículo a cuenta' },
  fr: { inquiry: 'Demande de véhicule', interest: 'Véhicule recherché', tradeIn: 'Véhicule d’échange' },
};

/** Starts a conversation with the customer named in a lead, not with the provider that sent the email. */
export async function storeSalesLead(
  tx: Transaction,
  { dealership, lead, messageId, mediaIds, now }: SalesLeadInput,
): Promise<void> {
  const labels =
    dealership.language === 'es' || dealership.language === 'fr' ? LABELS[dealership.language] : LABELS.en;
  const vehicleLines = lead.vehicles.map(
    ({ isTradeIn, description }) => `${isTradeIn ? labels.tradeIn : labels.interest}: ${description}`,
  );
  const vehicleOfInterest = lead.vehicles.find((vehicle) => !vehicle.isTradeIn)?.description;
  const subject = sanitizeLine(
    [labels.inquiry, vehicleOfInterest].filter(Boolean).join(': '),
    MAX_LINE_LENGTH,
  );

  const conversation = await insertConversation(tx, {
    dealershipId: dealership.id,
    customerId: await matchLeadCustomer(tx, dealership.id, lead),
    channel: 'email',
    email: lead.email,
    phone: lead.phone,
    subject,
    lastActivityAt: now,
  });
  const message = await appendCustomerMessage(
    tx,
    conversation,
    {
      kind: 'email',
      body: [lead.comments, vehicleLines.join('\n')].filter(Boolean).join('\n\n') || labels.inquiry,
      emailDetails: { subject, quotedText: null, category: 'salesLead' },
      mediaIds,
      createdAt: now,
    },
    { attentionSince: now },
  );
  await storeMessageId(tx, message, messageId, false);
}

/**
 * Anyone can send a lead, so it only fills in a missing name. Adding its phone number to a record matched by
 * email would let the sender call the AI as that customer.
 */
async function matchLeadCustomer(tx: Transaction, dealershipId: string, lead: SalesLead): Promise<string> {
  const name = lead.name && sanitizeLine(lead.name, MAX_LINE_LENGTH);
  const customer = await findOrCreateNamedCustomer(tx, dealershipId, { ...lead, name });
  if (name && customer.name === null) {
    await tx.update(customers).set({ name }).where(eq(customers.id, customer.id));
    await publishCustomerChange(tx, customer);
  }
  return customer.id;
}
