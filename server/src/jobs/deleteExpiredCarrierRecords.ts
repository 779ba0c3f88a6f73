import type { ServiceContext } from '../services/context.ts';
import { deleteExpiredCarrierMessages } from '../services/delivery/receipts.ts';
import { deleteExpiredSegments } from '../services/texts/reassembleText.ts';

export async function deleteExpiredCarrierRecords({ db, clock }: ServiceContext): Promise<void> {
  await deleteExpiredCarrierMessages(db, clock.now());
  await deleteExpiredSegments(db, clock.now());
}
