import { XMLParser } from 'fast-xml-parser';
import { EmailInputSchema } from '../../schemas/common.ts';
import { normalizePhoneNumber } from '../../utils/phoneNumbers.ts';

/** One prospect of an Auto-lead Data Format (ADF) document. It has an email address, a phone number or both. */
export interface SalesLead {
  name: string | null;
  email: string | null;
  phone: string | null;
  comments: string;
  vehicles: { description: string; isTradeIn: boolean }[];
}

/** Child elements by tag name, attributes under `@_name`, and content under `#text`. */
interface XmlElement {
  [key: string]: XmlElement[] | string | undefined;
}

const MAX_DOCUMENT_LENGTH = 50_000;
const MAX_PROSPECT_COUNT = 20;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  alwaysCreateTextNode: true,
  // Otherwise a phone number such as 312.5550172 or a stock number such as 004352 becomes a number.
  parseTagValue: false,
  htmlEntities: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  transformTagName: (name) => name.toLowerCase(),
});

/**
 * Returns the leads of the ADF document within `text`. The result is empty when there is no document or when
 * any of its prospects is unusable, so that the caller keeps the whole email instead.
 */
export function parseAdfLeads(text: string): SalesLead[] {
  const leads = findElements(parseDocument(text), 'adf', 'prospect').map(readProspect);
  const isUsable = leads.length <= MAX_PROSPECT_COUNT && leads.every((lead) => lead.email ?? lead.phone);
  return isUsable ? leads : [];
}

function parseDocument(text: string): XmlElement {
  // Lead providers surround the root element with prose and with declarations that are not valid XML.
  const startIndex = text.search(/<adf[\s>]/i);
  const endIndex = text.search(/<\/adf>/i);
  if (startIndex < 0 || endIndex < startIndex || endIndex - startIndex > MAX_DOCUMENT_LENGTH) return {};

  // Comments often hold unescaped HTML line breaks and text such as "budget < $30k".
  const xml = `${text.slice(startIndex, endIndex)}</adf>`
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/<!\[CDATA\[.*?(?:\]\]>|$)|<(?![a-z/!?])/gis, (match) => (match === '<' ? '&lt;' : match));
  try {
    return xmlParser.parse(xml) as XmlElement;
  } catch {
    return {};
  }
}

function readProspect(prospect: XmlElement): SalesLead {
  const [contact = {}] = findElements(prospect, 'customer', 'contact');
  const emails = findTexts(contact, 'email').map((email) => EmailInputSchema.safeParse(email).data);
  return {
    name: readName(contact),
    email: emails.find(Boolean) ?? null,
    phone: readPhone(contact),
    comments: ['customer', 'vehicle'].flatMap((parent) => findTexts(prospect, parent, 'comments')).join('\n'),
    vehicles: findElements(prospect, 'vehicle')
      .map((vehicle) => ({
        description: ['year', 'make', 'model', 'trim', 'vin']
          .flatMap((tag) => findTexts(vehicle, tag))
          .join(' '),
        isTradeIn: vehicle['@_interest'] === 'trade-in' || vehicle['@_interest'] === 'sell',
      }))
      .filter((vehicle) => vehicle.description !== ''),
  };
}

function readName(contact: XmlElement): string | null {
  const names = findElements(contact, 'name');
  const getPart = (part: string): string =>
    getText(names.find((name) => (name['@_part'] ?? 'full') === part));
  return (
    getPart('full') || ['first', 'middle', 'last', 'suffix'].map(getPart).filter(Boolean).join(' ') || null
  );
}

/** Prefers a mobile number, which can also receive texts. */
function readPhone(contact: XmlElement): string | null {
  const phones = findElements(contact, 'phone').filter((phone) => phone['@_type'] !== 'fax');
  const mobilePhones = phones.filter((phone) => phone['@_type'] === 'cellphone');
  return (
    [...mobilePhones, ...phones].map((phone) => normalizePhoneNumber(getText(phone))).find(Boolean) ?? null
  );
}

function findElements(parent: XmlElement, ...[tagName, ...descendantPath]: string[]): XmlElement[] {
  if (tagName === undefined) return [parent];
  const children = parent[tagName];
  return Array.isArray(children) ? children.flatMap((child) => findElements(child, ...descendantPath)) : [];
}

function findTexts(parent: XmlElement, ...path: string[]): string[] {
  return findElements(parent, ...path)
    .map(getText)
    .filter(Boolean);
}

function getText(element: XmlElement | undefined): string {
  const text = element?.['#text'];
  return typeof text === 'string' ? text.trim() : '';
}
