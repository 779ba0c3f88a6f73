import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  url: string | null;
}

/** Customers write these links, so none may open a local file or another app's deep link. */
const ALLOWED_SCHEME = /^(https?|mailto):/i;

export function splitAtLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => ({
    text: token.toString(),
    url: token.isLink && ALLOWED_SCHEME.test(token.toHref('https')) ? token.toHref('https') : null,
  }));
}
