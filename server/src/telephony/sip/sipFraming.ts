const HEADER_TERMINATOR = '\r\n\r\n';
const LINE_BREAK_BYTES = [0x0d, 0x0a];
/** The host of the SIP URIs that stand for `tel:` URIs. */
const TEL_PLACEHOLDER_HOST = 'tel.invalid';

export const MAX_SIP_MESSAGE_BYTES = 65_535;

/** Splits a byte stream into SIP messages by their Content-Length (RFC 3261, section 18.3). */
export class SipStreamFramer {
  private buffer = Buffer.alloc(0);

  /** Returns the messages that `chunk` completes. Throws a RangeError when one exceeds the size limit. */
  pushChunk(chunk: Buffer): string[] {
    this.buffer = Buffer.concat([this.buffer, chunk]);
    const messages = [];
    for (let message = this.shiftMessage(); message !== null; message = this.shiftMessage()) {
      messages.push(message);
    }
    return messages;
  }

  private shiftMessage(): string | null {
    // Line breaks between messages are keep-alives.
    const startIndex = this.buffer.findIndex((byte) => !LINE_BREAK_BYTES.includes(byte));
    this.buffer = this.buffer.subarray(startIndex === -1 ? this.buffer.length : startIndex);

    const terminatorIndex = this.buffer.indexOf(HEADER_TERMINATOR);
    if (terminatorIndex === -1) {
      assertMessageSize(this.buffer.length);
      return null;
    }
    const headerSection = this.buffer.toString('utf8', 0, terminatorIndex);
    const contentLength = /^(?:content-length|l)[ \t]*:[ \t]*(\d+)/im.exec(headerSection)?.[1] ?? 0;
    const byteCount = terminatorIndex + HEADER_TERMINATOR.length + Number(contentLength);
    assertMessageSize(byteCount);
    if (this.buffer.length < byteCount) return null;

    const message = this.buffer.toString('utf8', 0, byteCount);
    this.buffer = this.buffer.subarray(byteCount);
    return message;
  }
}

function assertMessageSize(byteCount: number): void {
  if (byteCount > MAX_SIP_MESSAGE_BYTES) {
    throw new RangeError(`SIP message of ${byteCount} bytes exceeds the limit of ${MAX_SIP_MESSAGE_BYTES}`);
  }
}

/** The fields by which the transport layer routes a message and matches it to its transaction. */
export interface SipEnvelope {
  /** Null for a request. */
  statusCode: number | null;
  /** The method of the CSeq header. */
  method: string;
  callId: string;
  /** Equal for a request and its responses, and for an INVITE and the ACK of its failure response. */
  transactionKey: string;
}

/** Returns null when `message` lacks a header that every SIP message has. */
export function parseEnvelope(message: string): SipEnvelope | null {
  const branch = /^(?:via|v)[ \t]*:.*?;[ \t]*branch=([^;,\s]+)/im.exec(message)?.[1];
  const callId = /^(?:call-id|i)[ \t]*:[ \t]*(\S+)/im.exec(message)?.[1];
  const method = /^cseq[ \t]*:[ \t]*\d+[ \t]+(\w+)/im.exec(message)?.[1];
  if (!branch || !callId || !method) return null;

  const statusCode = /^SIP\/2\.0 (\d{3})/.exec(message)?.[1];
  return {
    statusCode: statusCode ? Number(statusCode) : null,
    method,
    callId,
    transactionKey: `${callId} ${branch} ${method === 'ACK' ? 'INVITE' : method}`,
  };
}

/** Rewrites the `tel:` URIs of the header section as SIP URIs, because sip.js cannot parse them. */
export function encodeTelUris(message: string): string {
  return replaceInHeaders(message, /(?<=[\s<:])tel:([+\d().-]+)/gi, `sip:$1@${TEL_PLACEHOLDER_HOST}`);
}

/** Reverses `encodeTelUris`, so that the peer gets its From and To headers back unchanged. */
export function decodeTelUris(message: string): string {
  return replaceInHeaders(message, new RegExp(`sip:([+\\d().-]+)@${TEL_PLACEHOLDER_HOST}`, 'g'), 'tel:$1');
}

function replaceInHeaders(message: string, pattern: RegExp, replacement: string): string {
  const bodyIndex = Math.max(0, message.indexOf(HEADER_TERMINATOR));
  return message.slice(0, bodyIndex).replace(pattern, replacement) + message.slice(bodyIndex);
}
