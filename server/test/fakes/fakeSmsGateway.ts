import { randomUUID } from 'node:crypto';
import type { DeliveryReceipt } from '../../src/channels/gateway.ts';
import type { InboundSms, OutboundSms, SmsGateway, SmsHandlers } from '../../src/channels/sms/smsGateway.ts';
import { createFakeGateway, type FakeGateway } from './fakeGateway.ts';

type SentSms = OutboundSms & { carrierMessageIds: string[] };

export interface FakeSmsGateway extends SmsGateway, FakeGateway<SmsHandlers, SentSms> {
  receiveSms(sms: InboundSms): Promise<void>;
  receiveReceipt(receipt: DeliveryReceipt): Promise<void>;
}

const SEGMENT_LENGTH = 160;

export function createFakeSmsGateway(): FakeSmsGateway {
  const { gateway, getHandlers, recordSend } = createFakeGateway<SmsHandlers, SentSms>();
  return {
    ...gateway,
    async sendSms(sms) {
      const segmentCount = Math.ceil(sms.body.length / SEGMENT_LENGTH);
      const carrierMessageIds = Array.from({ length: segmentCount }, () => randomUUID());
      await recordSend({ ...sms, carrierMessageIds });
      return carrierMessageIds;
    },
    async receiveSms(sms) {
      await getHandlers().onSms(sms);
      if (!sms.segment) await getHandlers().onSmsConfirmed(sms);
    },
    receiveReceipt: (receipt) => getHandlers().onReceipt(receipt),
  };
}
