import type { DeliveryReceipt } from '../../src/channels/gateway.ts';
import type { Mms, MmsGateway, MmsHandlers } from '../../src/channels/mms/mmsGateway.ts';
import { createFakeGateway, type FakeGateway } from './fakeGateway.ts';

export interface FakeMmsGateway extends MmsGateway, FakeGateway<MmsHandlers, Mms> {
  receiveMms(mms: Mms): Promise<void>;
  receiveReceipt(receipt: DeliveryReceipt): Promise<void>;
}

export function createFakeMmsGateway(): FakeMmsGateway {
  const { gateway, getHandlers, recordSend } = createFakeGateway<MmsHandlers, Mms>();
  return {
    ...gateway,
    maxMessageBytes: 500_000,
    sendMms: recordSend,
    receiveMms: (mms) => getHandlers().onMms(mms),
    receiveReceipt: (receipt) => getHandlers().onReceipt(receipt),
  };
}
