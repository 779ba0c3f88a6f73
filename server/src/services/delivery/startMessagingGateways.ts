import type { DeliveryReceipt } from '../../channels/gateway.ts';
import type { ServiceContext } from '../context.ts';
import { findDealershipByInboundAddress } from '../emails/emailAddresses.ts';
import { receiveEmail } from '../emails/receiveEmail.ts';
import { receiveMms, receiveSms } from '../texts/receiveText.ts';
import { confirmSms } from '../texts/unconfirmedTexts.ts';
import { receiveReceipt } from './receipts.ts';

/** Connects each configured gateway to the services that store what it receives. */
export async function startMessagingGateways(context: ServiceContext): Promise<void> {
  const { sms, mms, email } = context.gateways;
  const onReceipt = (receipt: DeliveryReceipt): Promise<void> => receiveReceipt(context, receipt);

  await sms?.start({
    onSms: (message, closeSignal) => receiveSms(context, message, closeSignal),
    onSmsConfirmed: (message) => confirmSms(context, message),
    onReceipt,
  });
  await mms?.start({ onMms: (message) => receiveMms(context, message), onReceipt });
  await email?.start({
    isKnownRecipient: async (address) =>
      (await findDealershipByInboundAddress(context, address)) !== undefined,
    onEmail: (message) => receiveEmail(context, message),
  });
}

export async function stopMessagingGateways({ gateways }: ServiceContext): Promise<void> {
  await Promise.all([gateways.sms?.stop(), gateways.mms?.stop(), gateways.email?.stop()]);
}
