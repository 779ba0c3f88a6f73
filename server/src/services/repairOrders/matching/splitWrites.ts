import { compact } from 'es-toolkit';
import type { OrderWrite } from '../planChanges.ts';

function getMatchKeys({ order: { customer }, content, stored }: OrderWrite): string[] {
  return compact([...customer.phones, ...customer.emails, content.vin, stored?.vin, stored?.customerId]);
}

/**
 * Splits `writes` into two parts that share no phone, email or VIN, so that neither can match a record that the
 * other creates. Each part keeps the given sequence. Returns null if a write shares a key with both parts.
 */
export function splitWrites(writes: OrderWrite[]): OrderWrite[][] | null {
  const firstPart: OrderWrite[] = [];
  const secondPart: OrderWrite[] = [];
  const partsByKey = new Map<string, OrderWrite[]>();

  for (const [index, write] of writes.entries()) {
    const keys = getMatchKeys(write);
    const relatedParts = compact(keys.map((key) => partsByKey.get(key)));
    const part = relatedParts[0] ?? (index < writes.length / 2 ? firstPart : secondPart);
    if (relatedParts.some((relatedPart) => relatedPart !== part)) return null;

    part.push(write);
    for (const key of keys) partsByKey.set(key, part);
  }
  return [firstPart, secondPart];
}
