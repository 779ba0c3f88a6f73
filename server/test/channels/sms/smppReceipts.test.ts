import smpp from 'smpp';
import { expect, it } from 'vitest';
import { bindGateway, OUTBOUND_SMS } from './smppFixture.ts';

const RECEIPT_PARAMETERS = { esm_class: smpp.ESM_CLASS.MC_DELIVERY_RECEIPT };

it('names the id that sendSms returned, whatever its case and padding', async () => {
  const { smsc, gateway, handlers } = await bindGateway();
  const [carrierMessageId] = await gateway.sendSms(OUTBOUND_SMS);

  await smsc.deliverPdu({
    ...RECEIPT_PARAMETERS,
    short_message: 'id:000000a0 sub:001 stat:DELIVRD err:000',
  });

  expect(handlers.onReceipt).toHaveBeenCalledWith({ carrierMessageId, failureReason: null });
});

it('prefers the TLVs to the receipt text', async () => {
  const { smsc, handlers } = await bindGateway();

  await smsc.deliverPdu({
    ...RECEIPT_PARAMETERS,
    short_message: 'id:1 stat:DELIVRD',
    receipted_message_id: 'b7',
    message_state: smpp.MESSAGE_STATE.EXPIRED,
  });

  expect(handlers.onReceipt).toHaveBeenCalledWith({
    carrierMessageId: 'b7',
    failureReason: 'destination_unreachable',
  });
});

it('converts a decimal id to hexadecimal with SMPP_DECIMAL_RECEIPT_IDS', async () => {
  const { smsc, handlers } = await bindGateway({ environment: { SMPP_DECIMAL_RECEIPT_IDS: 'true' } });

  await smsc.deliverPdu({ ...RECEIPT_PARAMETERS, short_message: 'id:0000000160 stat:DELIVRD' });

  expect(handlers.onReceipt).toHaveBeenCalledWith({ carrierMessageId: 'a0', failureReason: null });
});

it('ignores a state that is not final', async () => {
  const { smsc, handlers } = await bindGateway();

  await smsc.deliverPdu({ ...RECEIPT_PARAMETERS, short_message: 'id:a0 stat:ENROUTE' });

  expect(handlers.onReceipt).not.toHaveBeenCalled();
  expect(handlers.onSms).not.toHaveBeenCalled();
});
