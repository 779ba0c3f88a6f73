import { pino } from 'pino';
import smpp from 'smpp';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { SmppEnvironmentSchema, SmppGateway } from '../../../src/channels/sms/smppGateway.ts';
import { createTextParameters, SMSC_CREDENTIALS, startSmscPeer } from '../../peers/smscPeer.ts';

const OUTBOUND_SMS = { messageId: 'message-1', from: '+13125550100', to: '+13125550117', body: 'Ready at 4' };
const INBOUND_SMS = { from: '+13125550117', to: '+13125550100', body: 'Is it ready?' };
const TEXT_PARAMETERS = createTextParameters(INBOUND_SMS);
const RECEIPT_PARAMETERS = { esm_class: smpp.ESM_CLASS.MC_DELIVERY_RECEIPT };

let smsc, gateway, handlers;

beforeEach(async () => {
  smsc = await startSmscPeer();
  handlers = { onSms: vi.fn(), onSmsConfirmed: vi.fn(), onReceipt: vi.fn() };
});

afterEach(async () => {
  vi.useRealTimers();
  await smsc.stop();
  await gateway.stop();
});

async function startGateway({ environment = {}, timing = {} } = {}) {
  const config = SmppEnvironmentSchema.parse({
    SMPP_URL: smsc.url,
    ...SMSC_CREDENTIALS,
    SMPP_SEGMENTS_PER_SECOND: 1000,
    ...environment,
  });
  gateway = new SmppGateway(config, pino({ level: 'silent' }), {
    minReconnectDelayMs: 1,
    throttleDelayMs: 1,
    ...timing,
  });
  await gateway.start(handlers);
}

async function bindGateway(options) {
  await startGateway(options);
  await waitUntil(() => gateway.getStatus() === 'connected');
}

function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 20_000, interval: 5 });
}

describe('binding', () => {
  it('binds as an SMPP 3.4 transceiver', async () => {
    await bindGateway();

    expect(smsc.bindRequests).toMatchObject([{ system_id: 'lanebell', interface_version: 0x34 }]);
  });

  it('reports disconnected and keeps retrying when the password is refused', async () => {
    await startGateway({ environment: { SMPP_PASSWORD: 'wrong' } });

    await waitUntil(() => smsc.bindRequests.length >= 3);

    expect(gateway.getStatus()).toBe('disconnected');
  });

  it('sends again after the connection drops', async () => {
    await bindGateway();

    smsc.dropConnections();
    await waitUntil(() => smsc.bindRequests.length === 2 && gateway.getStatus() === 'connected');

    await expect(gateway.sendSms(OUTBOUND_SMS)).resolves.toHaveLength(1);
  });

  it('rebinds when enquire_link gets no response', async () => {
    smsc.ignoredCommands.add('enquire_link');

    await startGateway({ timing: { enquireLinkIntervalMs: 20, responseTimeoutMs: 200 } });

    await expect(waitUntil(() => smsc.bindRequests.length >= 2)).resolves.toBe(true);
  });
});

describe('sending', () => {
  it('submits a short text as one segment and requests a receipt', async () => {
    await bindGateway();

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
    await bindGateway();

    await gateway.sendSms({ ...OUTBOUND_SMS, body });

    expect(smsc.submissions.map((pdu) => pdu.short_message.message).join('')).toBe(body);
    expect(smsc.submissions.every((pdu) => pdu.data_coding === expectedDataCoding)).toBe(true);
  });

  it('numbers the segments under one reference that a retry repeats', async () => {
    await bindGateway();
    const sms = { ...OUTBOUND_SMS, body: 'a'.repeat(200) };

    await gateway.sendSms(sms);
    await gateway.sendSms(sms);

    const headers = smsc.submissions.map((pdu) => [...pdu.short_message.udh[0].subarray(2)]);
    const [[reference]] = headers;
    expect(headers).toEqual([1, 2, 1, 2].map((sequenceNumber) => [reference, 2, sequenceNumber]));
  });

  it('holds segments beyond SMPP_SEGMENTS_PER_SECOND until the next second', async () => {
    await bindGateway({ environment: { SMPP_SEGMENTS_PER_SECOND: 1 } });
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
    await bindGateway();
    smsc.queuedSubmitStatuses.push(smpp.ESME_RTHROTTLED, smpp.ESME_RMSGQFUL);

    await gateway.sendSms(OUTBOUND_SMS);

    expect(smsc.submissions).toHaveLength(1);
  });

  it.each([
    ['ESME_RINVDSTADR', 'invalid_destination', true],
    ['ESME_RSUBMITFAIL', 'rejected', true],
    ['ESME_RSYSERR', 'channel_unavailable', false],
  ])('maps %s to the reason %s', async (statusName, reason, isPermanent) => {
    await bindGateway();
    smsc.queuedSubmitStatuses.push(smpp[statusName]);

    await expect(gateway.sendSms(OUTBOUND_SMS)).rejects.toMatchObject({ reason, isPermanent });
  });

  it('fails temporarily when the connection drops before the response', async () => {
    await bindGateway();
    smsc.ignoredCommands.add('submit_sm');

    const send = gateway.sendSms(OUTBOUND_SMS);
    smsc.dropConnections();

    await expect(send).rejects.toMatchObject({ isPermanent: false });
  });
});

describe('receiving', () => {
  it('acknowledges a text once the handler has stored it', async () => {
    await bindGateway();

    const status = await smsc.deliverPdu(TEXT_PARAMETERS);

    expect(status).toBe(smpp.ESME_ROK);
    expect(handlers.onSms).toHaveBeenCalledExactlyOnceWith(INBOUND_SMS, expect.any(AbortSignal));
  });

  it('confirms a text once the carrier has answered a request that follows its acknowledgement', async () => {
    await bindGateway();

    await smsc.deliverPdu(TEXT_PARAMETERS);

    await waitUntil(() => handlers.onSmsConfirmed.mock.calls.length > 0);
    expect(handlers.onSmsConfirmed).toHaveBeenCalledExactlyOnceWith(INBOUND_SMS);
  });

  it('leaves a text unconfirmed when the connection drops before that answer', async () => {
    await bindGateway();
    smsc.ignoredCommands.add('enquire_link');
    await smsc.deliverPdu(TEXT_PARAMETERS);

    smsc.dropConnections();

    await waitUntil(() => smsc.bindRequests.length === 2);
    expect(handlers.onSmsConfirmed).not.toHaveBeenCalled();
  });

  it("aborts the handler's signal when the connection drops", async () => {
    await bindGateway();
    await smsc.deliverPdu(TEXT_PARAMETERS);
    const [, closeSignal] = handlers.onSms.mock.lastCall;

    smsc.dropConnections();

    await waitUntil(() => smsc.bindRequests.length === 2);
    expect(closeSignal.aborted).toBe(true);
  });

  it('requests redelivery when the handler fails', async () => {
    await bindGateway();
    handlers.onSms.mockRejectedValue(new Error('Database connection lost'));

    await expect(smsc.deliverPdu(TEXT_PARAMETERS)).resolves.toBe(smpp.ESME_RX_T_APPN);
  });

  it('holds a text while the previous one from the same number is being stored', async () => {
    await bindGateway();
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
    await bindGateway();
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
    await bindGateway();

    await smsc.deliverPdu({ ...TEXT_PARAMETERS, ...parameters });

    const segment = { reference, segmentCount: 3, sequenceNumber: 2 };
    expect(handlers.onSms).toHaveBeenCalledWith(
      { ...INBOUND_SMS, body: 'part', segment },
      expect.any(AbortSignal),
    );
  });

  it('acknowledges a binary message without passing it on', async () => {
    await bindGateway();

    const status = await smsc.deliverPdu({
      ...TEXT_PARAMETERS,
      data_coding: 4,
      short_message: Buffer.from([1]),
    });

    expect(status).toBe(smpp.ESME_ROK);
    expect(handlers.onSms).not.toHaveBeenCalled();
  });
});

describe('receipts', () => {
  it('names the id that sendSms returned, whatever its case and padding', async () => {
    await bindGateway();
    const [carrierMessageId] = await gateway.sendSms(OUTBOUND_SMS);

    await smsc.deliverPdu({
      ...RECEIPT_PARAMETERS,
      short_message: 'id:000000a0 sub:001 stat:DELIVRD err:000',
    });

    expect(handlers.onReceipt).toHaveBeenCalledWith({ carrierMessageId, failureReason: null });
  });

  it('prefers the TLVs to the receipt text', async () => {
    await bindGateway();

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
    await bindGateway({ environment: { SMPP_DECIMAL_RECEIPT_IDS: 'true' } });

    await smsc.deliverPdu({ ...RECEIPT_PARAMETERS, short_message: 'id:0000000160 stat:DELIVRD' });

    expect(handlers.onReceipt).toHaveBeenCalledWith({ carrierMessageId: 'a0', failureReason: null });
  });

  it('ignores a state that is not final', async () => {
    await bindGateway();

    await smsc.deliverPdu({ ...RECEIPT_PARAMETERS, short_message: 'id:a0 stat:ENROUTE' });

    expect(handlers.onReceipt).not.toHaveBeenCalled();
    expect(handlers.onSms).not.toHaveBeenCalled();
  });
});
