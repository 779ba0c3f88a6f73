import smpp from 'smpp';
import { expect, it } from 'vitest';
import { bindGateway, INBOUND_SMS, TEXT_PARAMETERS, waitUntil } from './smppFixture.ts';

it('acknowledges a text once the handler has stored it', async () => {
  const { smsc, handlers } = await bindGateway();

  const status = await smsc.deliverPdu(TEXT_PARAMETERS);

  expect(status).toBe(smpp.ESME_ROK);
  expect(handlers.onSms).toHaveBeenCalledExactlyOnceWith(INBOUND_SMS, expect.any(AbortSignal));
});

it('confirms a text once the carrier has answered a request that follows its acknowledgement', async () => {
  const { smsc, handlers } = await bindGateway();

  await smsc.deliverPdu(TEXT_PARAMETERS);

  await waitUntil(() => handlers.onSmsConfirmed.mock.calls.length > 0);
  expect(handlers.onSmsConfirmed).toHaveBeenCalledExactlyOnceWith(INBOUND_SMS);
});

it('leaves a text unconfirmed when the connection drops before that answer', async () => {
  const { smsc, handlers } = await bindGateway();
  smsc.ignoredCommands.add('enquire_link');
  await smsc.deliverPdu(TEXT_PARAMETERS);

  smsc.dropConnections();

  await waitUntil(() => smsc.bindRequests.length === 2);
  expect(handlers.onSmsConfirmed).not.toHaveBeenCalled();
});

it("aborts the handler's signal when the connection drops", async () => {
  const { smsc, handlers } = await bindGateway();
  await smsc.deliverPdu(TEXT_PARAMETERS);
  const [, closeSignal] = handlers.onSms.mock.lastCall;

  smsc.dropConnections();

  await waitUntil(() => smsc.bindRequests.length === 2);
  expect(closeSignal.aborted).toBe(true);
});

it('requests redelivery when the handler fails', async () => {
  const { smsc, handlers } = await bindGateway();
  handlers.onSms.mockRejectedValue(new Error('Database connection lost'));

  await expect(smsc.deliverPdu(TEXT_PARAMETERS)).resolves.toBe(smpp.ESME_RX_T_APPN);
});

it('holds a text while the previous one from the same number is being stored', async () => {
  const { smsc, handlers } = await bindGateway();
  let finishFirstText;
  handlers.onSms.mockReturnValueOnce(new Promise((resolve) => (finishFirstText = resolve)));

  void smsc.deliverPdu({ ...TEXT_PARAMETERS, short_message: 'first' });
  const secondResponse = smsc.deliverPdu({ ...TEXT_PARAMETERS, short_message: 'second' });
  await smsc.deliverPdu({ ...TEXT_PARAMETERS, source_addr: '13125550199', short_message: 'other number' });
  finishFirstText();
  await secondResponse;

  expect(handlers.onSms.mock.calls.map(([sms]) => sms.body)).toEqual(['first', 'other number', 'second']);
});

it('reads a long text from message_payload', async () => {
  const { smsc, handlers } = await bindGateway();
  const body = '¿Ya está? 🚗 '.repeat(100);

  await smsc.deliverPdu({ ...TEXT_PARAMETERS, short_message: '', data_coding: 8, message_payload: body });

  expect(handlers.onSms).toHaveBeenCalledWith({ ...INBOUND_SMS, body }, expect.any(AbortSignal));
});

it.each([
  ['an 8-bit header', { short_message: { udh: Buffer.from([5, 0, 3, 7, 3, 2]), message: 'part' } }, 7],
  ['a 16-bit header', { short_message: { udh: Buffer.from([6, 8, 4, 1, 7, 3, 2]), message: 'part' } }, 263],
  [
    'SAR parameters',
    { short_message: 'part', sar_msg_ref_num: 9, sar_total_segments: 3, sar_segment_seqnum: 2 },
    9,
  ],
])('reads the segment position from %s', async (_source, parameters, reference) => {
  const { smsc, handlers } = await bindGateway();

  await smsc.deliverPdu({ ...TEXT_PARAMETERS, ...parameters });

  const segment = { reference, segmentCount: 3, sequenceNumber: 2 };
  expect(handlers.onSms).toHaveBeenCalledWith(
    { ...INBOUND_SMS, body: 'part', segment },
    expect.any(AbortSignal),
  );
});

it('acknowledges a binary message without passing it on', async () => {
  const { smsc, handlers } = await bindGateway();

  const status = await smsc.deliverPdu({
    ...TEXT_PARAMETERS,
    data_coding: 4,
    short_message: Buffer.from([1]),
  });

  expect(status).toBe(smpp.ESME_ROK);
  expect(handlers.onSms).not.toHaveBeenCalled();
});
