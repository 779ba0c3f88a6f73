interface EmailText {
  body: string;
  /** The history that follows the sender's own words. */
  quotedText: string | null;
}

// Anyone can send an email, so each pattern starts at a line and bounds its repetitions to run in linear time.

/** "On Jan 8, 2027 at 9:00 AM Sam wrote:", which Gmail wraps onto a second line. */
const ATTRIBUTION =
  /^ {0,8}(?:On|El|Le) (?=.{0,60}\d[:/]\d).{1,200}(?:\n(?! *(?:On|El|Le) ).{0,200})?(?:wrote|escribió|écrit)\s?:/m;

/** The header lines that Outlook and Samsung Email copy from the earlier message, and the rule above them. */
const COPIED_HEADERS =
  /^(?:[-_]{5}.{0,80}\n)?(?:From|De)\s?:.{1,300}\n(?:Sent|Date|Enviado(?: el)?|Fecha|Envoyé)\s?:.{1,100}\n(?:To|Para|À)\s?:/m;

/** Yahoo Mail follows its attribution with the earlier message as it is, without ">". */
const UNPREFIXED_HISTORY = new RegExp(`${COPIED_HEADERS.source}|${ATTRIBUTION.source} *\\n\\s*[^\\s>]`, 'm');
const TRAILING_ATTRIBUTION = new RegExp(`${ATTRIBUTION.source}(?!\\s*\\S)`, 'm');
const SIGNATURE_DELIMITER = /^-- ?$/;

/** Only trailing history is split off, so answers written between quoted lines keep their context. */
export function splitQuotedText(text: string): EmailText {
  const historyIndex = UNPREFIXED_HISTORY.exec(text)?.index ?? findPrefixedHistoryIndex(text);
  const body = text.slice(0, historyIndex).trim();
  const quotedText = text.slice(historyIndex).trim();
  return body && quotedText ? { body, quotedText } : { body: text.trim(), quotedText: null };
}

/** Returns where the trailing ">" lines start, attribution included, or `text.length` if there are none. */
function findPrefixedHistoryIndex(text: string): number {
  const lines = text.split('\n');
  const lastQuotedIndex = lines.findLastIndex((line) => line.startsWith('>'));
  const lineAfterQuote = lines.slice(lastQuotedIndex + 1).find(isOwnLine);
  const endsWithQuote = lineAfterQuote === undefined || SIGNATURE_DELIMITER.test(lineAfterQuote);
  if (lastQuotedIndex < 0 || !endsWithQuote) return text.length;

  const lastOwnIndex = lines.slice(0, lastQuotedIndex).findLastIndex(isOwnLine);
  const ownText = lines.slice(0, lastOwnIndex + 1).join('\n');
  return TRAILING_ATTRIBUTION.exec(ownText)?.index ?? ownText.length;
}

function isOwnLine(line: string): boolean {
  return line.trim() !== '' && !line.startsWith('>');
}
