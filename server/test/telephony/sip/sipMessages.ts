import { randomUUID } from 'node:crypto';

export const CALLER_NUMBER = '+13125550117';
export const DEALERSHIP_NUMBER = '+13125550100';

export function getHeader(message, name) {
  return new RegExp(`^${name}: *(.*)$`, 'im').exec(message)?.[1];
}

export function createSdp({ port, payloads = '0 101', direction = 'sendrecv', address = '127.0.0.1' }) {
  return [
    'v=0',
    'o=- 1 1 IN IP4 127.0.0.1',
    's=-',
    `c=IN IP4 ${address}`,
    't=0 0',
    `m=audio ${port} RTP/AVP ${payloads}`,
    'a=rtpmap:101 telephone-event/8000',
    `a=${direction}`,
    '',
  ].join('\r\n');
}

function serializeMessage(startLine, headers, body) {
  const bodyHeaders = {
    ...(body && { 'Content-Type': 'application/sdp' }),
    'Content-Length': Buffer.byteLength(body),
  };
  const headerLines = Object.entries({ ...bodyHeaders, ...headers }).map(
    ([name, value]) => `${name}: ${value}`,
  );
  return [startLine, ...headerLines, '', body].join('\r\n');
}

/** A request from the trunk that starts a new dialog, unless `headers` say otherwise. */
export function createRequest(
  method,
  { uri = `sip:${DEALERSHIP_NUMBER}@127.0.0.1`, headers = {}, body = '' } = {},
) {
  const defaultHeaders = {
    Via: `SIP/2.0/UDP 127.0.0.1;branch=z9hG4bK${randomUUID()};rport`,
    From: `<sip:${CALLER_NUMBER}@127.0.0.1>;tag=trunk`,
    To: `<${uri}>`,
    'Call-ID': randomUUID(),
    CSeq: `1 ${method}`,
    Contact: '<sip:trunk@127.0.0.1>',
    'Max-Forwards': 70,
  };
  return serializeMessage(`${method} ${uri} SIP/2.0`, { ...defaultHeaders, ...headers }, body);
}

export function copyHeaders(message, names) {
  return Object.fromEntries(names.map((name) => [name, getHeader(message, name)]));
}

/** A request within the dialog that `response` established. */
export function createDialogRequest(method, response, { cseq = 2, headers = {}, body = '' } = {}) {
  const dialogHeaders = { ...copyHeaders(response, ['From', 'To', 'Call-ID']), CSeq: `${cseq} ${method}` };
  return createRequest(method, { headers: { ...dialogHeaders, ...headers }, body });
}

export function createResponse(request, statusCode, { headers = {}, body = '' } = {}) {
  const to = getHeader(request, 'To');
  const defaultHeaders = {
    ...copyHeaders(request, ['Via', 'From', 'Call-ID', 'CSeq']),
    To: to.includes(';tag=') ? to : `${to};tag=trunk`,
    Contact: '<sip:trunk@127.0.0.1>',
  };
  return serializeMessage(`SIP/2.0 ${statusCode} Status`, { ...defaultHeaders, ...headers }, body);
}
