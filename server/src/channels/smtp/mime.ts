import type { Attachment as MimeAttachment, ParsedMail } from 'mailparser';
import { Piscina } from 'piscina';
import type { Attachment } from '../gateway.ts';

const PARSE_TIMEOUT_MS = 30_000;
const MAX_WORKER_HEAP_MEGABYTES = 500;

// A large message takes seconds to parse, and the event loop may be carrying call audio.
const parserPool = new Piscina<Uint8Array, ParsedMail>({
  filename: new URL('./mimeParser.worker.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: Infinity,
  resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MEGABYTES },
});

/**
 * Parses an RFC 5322 message. With an HTML body only, `text` is its conversion, or undefined if that fails.
 * Rejects when `source` is unparseable, or exceeds PARSE_TIMEOUT_MS or MAX_WORKER_HEAP_MEGABYTES.
 */
export async function parseMime(source: Buffer): Promise<ParsedMail> {
  const mail = await parserPool.run(source, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) });
  // A Buffer arrives from a worker as a plain Uint8Array.
  const attachments = mail.attachments.map((part) => ({ ...part, content: Buffer.from(part.content) }));
  return { ...mail, attachments };
}

/** Returns the value of an unstructured header, or an empty string. `name` is in lowercase. */
export function getHeaderText(mail: ParsedMail, name: string): string {
  const [value] = [mail.headers.get(name)].flat();
  return typeof value === 'string' ? value.trim() : '';
}

export function convertAttachment({ filename, contentType, content }: MimeAttachment): Attachment {
  return { fileName: filename ?? 'attachment', contentType, content };
}
