import type { Core } from 'sip.js';
import { normalizePhoneNumber } from '../../utils/phoneNumbers.ts';
import type { IncomingCall } from '../telephonyGateway.ts';

/** Reads who is calling and which numbers they dialed from an INVITE. */
export function parseCallParties(invite: Core.IncomingRequestMessage): Omit<IncomingCall, 'leg'> {
  const requestLine = invite.data.slice(0, invite.data.indexOf('\r\n'));
  const destinations = ['To', 'Diversion', 'History-Info'].flatMap((name) => invite.getHeaders(name));
  return {
    callerNumber: parseCallerNumber(invite),
    dialedNumbers: [...new Set([requestLine, ...destinations].flatMap(parsePhoneNumbers))],
  };
}

function parseCallerNumber(invite: Core.IncomingRequestMessage): string | null {
  // A trunk passes P-Asserted-Identity even when the caller asked for privacy (RFC 3325).
  const isWithheld =
    /\b(id|user|header)\b/i.test(invite.getHeader('Privacy') ?? '') ||
    /anonymous|restricted/i.test(invite.from.uri.toString());
  if (isWithheld) return null;

  const identities = ['From', 'P-Asserted-Identity'].flatMap((name) => invite.getHeaders(name));
  return identities.flatMap(parsePhoneNumbers)[0] ?? null;
}

/** Returns the E.164 numbers of the URIs in a header value. Display names are the caller's text and are skipped. */
function parsePhoneNumbers(headerValue: string): string[] {
  const uris = headerValue.replace(/"(?:[^"\\]|\\.)*"/g, '').replace(/%2B/gi, '+');
  return [...uris.matchAll(/\bsips?:(\+?[\d().-]+)[@;]/gi)].flatMap(
    ([, user = '']) => normalizePhoneNumber(user) ?? [],
  );
}
