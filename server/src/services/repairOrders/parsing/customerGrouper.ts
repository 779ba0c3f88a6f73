import { type CustomerDetails, getNameKey, namesCustomer } from '../importedOrder.ts';
import { CellReader } from './cellReader.ts';
import { CUSTOMER_FIELDS, readCustomer } from './contacts.ts';
import type { Cells } from './orderDraft.ts';
import type { PackedDraft } from './packedDraft.ts';

/** More names than a household has mean that the contact is a default, such as an advisor's own number. */
const MAX_NAMES_PER_CONTACT = 6;

/** Groups the orders of a file by customer, so that a customer is loaded and indexed in one batch. */
export class CustomerGrouper {
  /** Phones and emails that would merge unrelated customers: the dealership's, and those that many names share. */
  readonly excludedContacts: Set<string>;
  private readonly nameKeysByContact = new Map<string, string[]>();
  private readonly draftsByCustomer = new Map<string, PackedDraft[]>();
  private readonly anonymousDrafts: PackedDraft[] = [];

  constructor(dealershipNumbers: string[]) {
    this.excludedContacts = new Set(dealershipNumbers);
  }

  addDraft(draft: PackedDraft, cells: Cells): void {
    const customerKey = CUSTOMER_FIELDS.map((field) => cells[field]).join('\t');
    const customerDrafts = this.draftsByCustomer.get(customerKey);
    if (customerDrafts) {
      customerDrafts.push(draft);
      return;
    }
    const reader = new CellReader({ rowNumber: draft.rowNumber, cells, lines: [] });
    const customer = readCustomer(reader, this.excludedContacts);
    this.countName(customer);
    if (namesCustomer({ customer })) this.draftsByCustomer.set(customerKey, [draft]);
    else this.anonymousDrafts.push(draft);
  }

  /** Orders that name no customer are last, when every owner of their VIN is known. */
  getSortedDrafts(): PackedDraft[] {
    return [...this.draftsByCustomer.values(), this.anonymousDrafts].flat();
  }

  private countName({ name, phones, emails }: CustomerDetails): void {
    const nameKey = getNameKey(name ?? '');
    for (const contact of [...phones, ...emails]) {
      const nameKeys = this.nameKeysByContact.get(contact) ?? [];
      if (nameKeys.includes(nameKey)) continue;
      if (nameKeys.length === MAX_NAMES_PER_CONTACT) this.excludedContacts.add(contact);
      else this.nameKeysByContact.set(contact, nameKeys.concat(nameKey));
    }
  }
}
