import { compact, partition } from 'es-toolkit';
import type { WriteWithCandidates } from './findCandidates.ts';

function getLinkKeys({ order: { customer }, content, stored, candidateIds }: WriteWithCandidates): string[] {
  return compact([...customer.phones, ...customer.emails, content.vin, stored?.vin, ...candidateIds]);
}

function indexByLinkKey(writes: WriteWithCandidates[]): Map<string, WriteWithCandidates[]> {
  const writesByKey = new Map<string, WriteWithCandidates[]>();
  for (const write of writes) {
    for (const key of getLinkKeys(write)) {
      const keyWrites = writesByKey.get(key);
      if (keyWrites) keyWrites.push(write);
      else writesByKey.set(key, [write]);
    }
  }
  return writesByKey;
}

/**
 * Splits `writes` into two parts that share no phone, email, VIN or stored customer, so that neither affects how
 * the other is matched. Each part keeps the given sequence. If all writes are linked, there is only one part.
 */
export function splitWrites(writes: WriteWithCandidates[]): WriteWithCandidates[][] {
  const writesByKey = indexByLinkKey(writes);
  const firstPart = new Set<WriteWithCandidates>();

  for (const write of writes) {
    if (firstPart.size >= writes.length / 2) break;
    // A breadth-first search: the loop also visits the writes that it adds to the set.
    const linkedWrites = new Set([write]);
    for (const linkedWrite of linkedWrites) {
      firstPart.add(linkedWrite);
      for (const key of getLinkKeys(linkedWrite)) {
        writesByKey.get(key)?.forEach((keyWrite) => linkedWrites.add(keyWrite));
        writesByKey.delete(key);
      }
    }
  }
  return partition(writes, (write) => firstPart.has(write)).filter((part) => part.length > 0);
}
