import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { type CustomerDetails, getNameKey, namesCustomer } from '../importedOrder.ts';
import { CellReader } from './cellReader.ts';
import { CUSTOMER_FIELDS, readCustomer } from './contacts.ts';
import type { OrderDraft } from './orderDraft.ts';

/** More names than a household has mean that the contact is a default, such as an advisor's own number. */
const MAX_NAMES_PER_CONTACT = 6;
/** Orders grouped between two turns of the event loop. */
const YIELD_INTERVAL = 500;

interface CustomerGrouping {
  /**
   * Each customer's orders are together, so that a customer is loaded and indexed in one batch. Orders that name no
   * customer are last, when every owner of their VIN is known.
   */
  sortedDrafts: OrderDraft[];
  /** Phones and emails that would merge unrelated customers: the dealership's, and those that many names share. */
  excludedContacts: Set<string>;
}

export async function groupByCustomer(
  drafts: OrderDraft[],
  dealershipNumbers: string[],
): Promise<CustomerGrouping> {
  const excludedContacts = new Set(dealershipNumbers);
  const nameKeysByContact = new Map<string, string[]>();
  const draftsByCustomer = new Map<string, OrderDraft[]>();
  const anonymousDrafts: OrderDraft[] = [];

  function countName({ name, phones, emails }: CustomerDetails): void {
    const nameKey = getNameKey(name ?? '');
    for (const contact of [...phones, ...emails]) {
      const nameKeys = nameKeysByContact.get(contact) ?? [];
      if (nameKeys.includes(nameKey)) continue;
      if (nameKeys.length === MAX_NAMES_PER_CONTACT) excludedContacts.add(contact);
      else nameKeysByContact.set(contact, nameKeys.concat(nameKey));
    }
  }

  function addDraft(draft: OrderDraft): void {
    const customerKey = CUSTOMER_FIELDS.map((field) => draft.cells[field]).join('\t');
    const customerDrafts = draftsByCustomer.get(customerKey);
    if (customerDrafts) {
      customerDrafts.push(draft);
      return;
    }
    const customer = readCustomer(new CellReader(draft), excludedContacts);
    countName(customer);
    if (namesCustomer({ customer })) draftsByCustomer.set(customerKey, [draft]);
    else anonymousDrafts.push(draft);
  }

  for (const draftChunk of chunk(drafts, YIELD_INTERVAL)) {
    draftChunk.forEach(addDraft);
    await setImmediate();
  }
  return { sortedDrafts: [...draftsByCustomer.values(), anonymousDrafts].flat(), excludedContacts };
}
