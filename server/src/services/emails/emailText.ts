import { createContext, Script } from 'node:vm';
import EmailReplyParser from 'email-reply-parser';
import { compile } from 'html-to-text';

interface EmailText {
  body: string;
  /** The history that follows the sender's own words. */
  quotedText: string | null;
}

const PARSE_TIMEOUT_MS = 1_000;

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

const timeoutContext = createContext();
const timeoutScript = new Script('parse()');

/** Returns null when `html` is nested too deeply to convert. */
export function convertHtmlToText(html: string): string | null {
  return runParser(() => convertHtml(html));
}

/** Only trailing quotes are split off, so answers written between quoted lines keep their context. */
export function splitQuotedText(text: string): EmailText {
  const fragments = runParser(() => new EmailReplyParser().read(text).getFragments()) ?? [];
  const lastVisibleIndex = fragments.findLastIndex((fragment) => !fragment.isHidden());
  const quoteIndex = fragments.findIndex(
    (fragment, index) => index > lastVisibleIndex && fragment.isQuoted(),
  );
  if (lastVisibleIndex < 0 || quoteIndex < 0) return { body: text.trim(), quotedText: null };

  const contents = fragments.map((fragment) => fragment.getContent());
  return {
    body: contents.slice(0, quoteIndex).join('\n').trim(),
    quotedText: contents.slice(quoteIndex).join('\n').trim(),
  };
}

/**
 * Returns null when `parse` throws or exceeds PARSE_TIMEOUT_MS. Anyone can send an email, and the reply parser's
 * patterns backtrack for minutes on some lines. A `vm` timeout is how Node interrupts synchronous code.
 */
function runParser<Result>(parse: () => Result): Result | null {
  timeoutContext.parse = parse;
  try {
    return timeoutScript.runInContext(timeoutContext, { timeout: PARSE_TIMEOUT_MS }) as Result;
  } catch {
    return null;
  }
}
