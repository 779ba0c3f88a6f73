import { createHash } from 'node:crypto';
import smpp, { type Pdu } from 'smpp';
import { split } from 'split-sms';
import type { DeliveryReceipt } from '../gateway.ts';
import type { InboundSms, OutboundSms, SmsSegment } from './smsGateway.ts';

/** Information element identifiers for concatenated messages (3GPP TS 23.040). */
const CONCATENATION_8_BIT = 0x00;
const CONCATENATION_16_BIT = 0x08;
/** Bits 2 to 5 of `esm_class` are zero for a subscriber's message and name the kind of report otherwise. */
const MESSAGE_TYPE_MASK = 0x3c;

const FINAL_STATES = [
  { code: smpp.MESSAGE_STATE.DELIVERED, name: 'DELIVRD', failureReason: null },
  { code: smpp.MESSAGE_STATE.EXPIRED, name: 'EXPIRED', failureReason: 'destination_unreachable' },
  { code: smpp.MESSAGE_STATE.DELETED, name: 'DELETED', failureReason: 'rejected' },
  { code: smpp.MESSAGE_STATE.UNDELIVERABLE, name: 'UNDELIV', failureReason: 'invalid_destination' },
  { code: smpp.MESSAGE_STATE.REJECTED, name: 'REJECTD', failureReason: 'rejected' },
] as const;

/** Returns the `submit_sm` parameters of each segment, in GSM 03.38 when the body allows and UCS-2 otherwise. */
export function encodeSubmitParameters(sms: OutboundSms): object[] {
  const { characterSet, parts } = split(sms.body);
  const reference = createHash('sha256').update(sms.messageId).digest().readUInt8(0);

  return parts.map((part, index) => ({
    source_addr_ton: smpp.TON.INTERNATIONAL,
    source_addr_npi: smpp.NPI.ISDN,
    source_addr: sms.from.replace('+', ''),
    dest_addr_ton: smpp.TON.INTERNATIONAL,
    dest_addr_npi: smpp.NPI.ISDN,
    destination_addr: sms.to.replace('+', ''),
    registered_delivery: smpp.REGISTERED_DELIVERY.FINAL,
    data_coding: characterSet === 'GSM' ? smpp.ENCODING.SMSC_DEFAULT : smpp.ENCODING.UCS2,
    short_message: {
      message: part.content,
      udh:
        parts.length > 1
          ? encodeSegmentHeader({ reference, segmentCount: parts.length, sequenceNumber: index + 1 })
          : undefined,
    },
  }));
}

function encodeSegmentHeader({ reference, segmentCount, sequenceNumber }: SmsSegment): Buffer {
  const data = [reference, segmentCount, sequenceNumber];
  const element = [CONCATENATION_8_BIT, data.length, ...data];
  return Buffer.from([element.length, ...element]);
}

/** Returns null for a report, and for a binary message such as a WAP push or a voicemail indicator. */
export function decodeInboundSms(pdu: Pdu): InboundSms | null {
  const body = getMessageContent(pdu);
  if (getMessageType(pdu) !== 0 || typeof body !== 'string') return null;
  return {
    from: decodeAddress(pdu.source_addr, pdu.source_addr_ton),
    to: decodeAddress(pdu.destination_addr, pdu.dest_addr_ton),
    body,
    segment: decodeSegment(pdu),
  };
}

/**
 * Returns null unless `pdu` reports a final state. The TLVs are read first, because the receipt text has no
 * standard format. `hasDecimalTextId` is for carriers whose text gives in decimal an id assigned in hexadecimal.
 */
export function decodeReceipt(pdu: Pdu, hasDecimalTextId: boolean): DeliveryReceipt | null {
  if (getMessageType(pdu) !== smpp.ESM_CLASS.MC_DELIVERY_RECEIPT) return null;
  const text = getMessageContent(pdu).toString();

  const stateName = /\bstat:(\w+)/i.exec(text)?.[1]?.toUpperCase();
  const state = FINAL_STATES.find(({ code, name }) =>
    pdu.message_state === undefined ? name === stateName : code === pdu.message_state,
  );
  const messageId = pdu.receipted_message_id ?? decodeReceiptTextId(text, hasDecimalTextId);
  if (!state || !messageId) return null;
  return { carrierMessageId: normalizeMessageId(messageId), failureReason: state.failureReason };
}

/** Carriers pad and capitalize an id differently in `submit_sm_resp` and in its receipt. */
export function normalizeMessageId(messageId: string): string {
  return messageId.toLowerCase().replace(/^0+(?=.)/, '');
}

function decodeReceiptTextId(text: string, isDecimal: boolean): string | undefined {
  const messageId = /\bid:(\S+)/i.exec(text)?.[1];
  return isDecimal && messageId && /^\d+$/.test(messageId) ? BigInt(messageId).toString(16) : messageId;
}

function getMessageType(pdu: Pdu): number {
  return (pdu.esm_class ?? 0) & MESSAGE_TYPE_MASK;
}

function getMessageContent(pdu: Pdu): string | Buffer {
  return (pdu.message_payload ?? pdu.short_message)?.message ?? '';
}

function decodeAddress(address = '', typeOfNumber?: number): string {
  return typeOfNumber === smpp.TON.INTERNATIONAL && /^\d{8,}$/.test(address) ? `+${address}` : address;
}

function decodeSegment(pdu: Pdu): SmsSegment | undefined {
  const [reference = 0, segmentCount = 0, sequenceNumber = 0] = readConcatenationFields(pdu);
  // 3GPP TS 23.040 tells a receiver to ignore a concatenation element whose numbers are out of range.
  const isValid = segmentCount > 1 && sequenceNumber >= 1 && sequenceNumber <= segmentCount;
  return isValid ? { reference, segmentCount, sequenceNumber } : undefined;
}

function readConcatenationFields(pdu: Pdu): (number | undefined)[] {
  for (const element of pdu.short_message?.udh ?? pdu.message_payload?.udh ?? []) {
    if (element[0] === CONCATENATION_8_BIT && element.length === 5) return [...element.subarray(2)];
    if (element[0] === CONCATENATION_16_BIT && element.length === 6) {
      return [element.readUInt16BE(2), ...element.subarray(4)];
    }
  }
  return [pdu.sar_msg_ref_num, pdu.sar_total_segments, pdu.sar_segment_seqnum];
}
