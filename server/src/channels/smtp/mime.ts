import type { Attachment as MimeAttachment, ParsedMail, SimpleParserOptions } from 'mailparser';
import type { Attachment } from '../gateway.ts';

/** Only text and attachments are used, so the parser's HTML output is switched off. */
export const MIME_PARSER_OPTIONS: SimpleParserOptions = {
  skipTextToHtml: true,
  keepCidLinks: true,
  keepDeliveryStatus: true,
  checksumAlgo: false,
  maxHtmlLengthToParse: 2_000_000,
};

/** Returns the value of an unstructured header, or an empty string. `name` is in lowercase. */
export function getHeaderText(mail: ParsedMail, name: string): string {
  const [value] = [mail.headers.get(name)].flat();
  return typeof value === 'string' ? value.trim() : '';
}

export function convertAttachment({ filename, contentType, content }: MimeAttachment): Attachment {
  return { fileName: filename ?? 'attachment', contentType, content };
}
