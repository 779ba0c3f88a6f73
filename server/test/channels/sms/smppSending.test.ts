import smpp from 'smpp';
import { afterEach, expect, it, vi } from 'vitest';
import { bindGateway, OUTBOUND_SMS, TEXT_PARAMETERS } from './smppFixture.ts';

afterEach(() => vi.useRealTimers());

it('submits a short text as one segment and requests a receipt', async () => {
  const { smsc, gateway } = await bindGateway();

  await gateway.sendSms(OUTBOUND_SMS);

  expect(smsc.submissions).toMatchObject([
    {
      source_addr: '13125550100',
      destination_addr: '13125550117',
      registered_delivery: 1,
      short_message: { message: 'Ready at 4' },
    },
  ]);
});

it.each([
  ['GSM 03.38', 'Café [à] 5€ @ñ\\ '.repeat(100), 0],
  ['UCS-2', 'Está listo 🚗👍 '.repeat(100), 8],
])('splits 1,600 characters of %s without loss', async (_encoding, body, expectedDataCoding) => {
  const { smsc, gateway } = await bindGateway();

  await gateway.sendSms({ ...OUTBOUND_SMS, body });

  expect(smsc.submissions.map((pdu) => pdu.short_message.message).join('')).toBe(body);
  expect(smsc.submissions.every((pdu) => pdu.data_coding === expectedDataCoding)).toBe(true);
});

it('numbers the segments under one reference that a retry repeats', async () => {
  const { smsc, gateway } = await bindGateway();
  const sms = { ...OUTBOUND_SMS, body: 'a'.repeat(200) };

  await gateway.sendSms(sms);
  await gateway.sendSms(sms);

  const headers = smsc.submissions.map((pdu) => [...pdu.short_message.udh[0].subarray(2)]);
  const [[reference]] = headers;
  expect(headers).toEqual([1, 2, 1, 2].map((sequenceNumber) => [reference, 2, sequenceNumber]));
});

it('holds segments beyond SMPP_SEGMENTS_PER_SECOND until the next second', async () => {
  const { smsc, gateway } = await bindGateway({ environment: { SMPP_SEGMENTS_PER_SECOND: 1 } });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  await gateway.sendSms(OUTBOUND_SMS);

  const secondSend = gateway.sendSms(OUTBOUND_SMS);
  await smsc.deliverPdu(TEXT_PARAMETERS);
  const countWithinFirstSecond = smsc.submissions.length;
  await vi.advanceTimersByTimeAsync(1001);
  await secondSend;

  expect([countWithinFirstSecond, smsc.submissions.length]).toEqual([1, 2]);
});

it('resubmits a segment that the carrier throttled', async () => {
  const { smsc, gateway } = await bindGateway();
  smsc.queuedSubmitStatuses.push(smpp.ESME_RTHROTTLED, smpp.ESME_RMSGQFUL);

  await gateway.sendSms(OUTBOUND_SMS);

  expect(smsc.submissions).toHaveLength(1);
});

it.each([
  ['ESME_RINVDSTADR', 'invalid_destination', true],
  ['ESME_RSUBMITFAIL', 'rejected', true],
  ['ESME_RSYSERR', 'channel_unavailable', false],
])('maps %s to the reason %s', async (statusName, reason, isPermanent) => {
  const { smsc, gateway } = await bindGateway();
  smsc.queuedSubmitStatuses.push(smpp[statusName]);

  await expect(gateway.sendSms(OUTBOUND_SMS)).rejects.toMatchObject({ reason, isPermanent });
});

it('fails temporarily when the connection drops before the response', async () => {
  const { smsc, gateway } = await bindGateway();
  smsc.ignoredCommands.add('submit_sm');

  const send = gateway.sendSms(OUTBOUND_SMS);
  smsc.dropConnections();

  await expect(send).rejects.toMatchObject({ isPermanent: false });
});
