import { Buffer } from 'node:buffer';
import { compile } from 'html-to-text';
import { simpleParser } from 'mailparser';

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    ...['img', 'title'].map((selector) => ({ selector, format: 'skip' })),
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'hr', format: 'block' },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

/** @param {Uint8Array} source */
export default async function parseMime(source) {
  const mail = await simpleParser(Buffer.from(source), {
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
    keepDeliveryStatus: true,
    checksumAlgo: false,
  });
  return mail.html && !mail.text?.trim() ? { ...mail, text: convertHtmlToText(mail.html) } : mail;
}

/** @param {string} html */
function convertHtmlToText(html) {
  try {
    return convertHtml(html);
  } catch {
    // Deeply nested elements overflow the converter's stack.
    return undefined;
  }
}
