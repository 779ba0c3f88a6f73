import type { SearchField } from '../../schemas/search.ts';
import { tokenizeText, type Token } from './tokenizer.ts';
import { getIndexedTypoTerms } from './typoTerms.ts';

/** A value by which a conversation can be found. */
export interface SearchableText {
  field: SearchField;
  text: string;
  /** Shown beside a match, but not searched. */
  detail?: string | null;
  messageId?: string;
}

export function tokenizeSearchableText({ field, text }: SearchableText): Token[] {
  const tokens = tokenizeText(text);
  if (field !== 'name') return tokens;
  const typoTokens = tokens.flatMap((token) =>
    getIndexedTypoTerms(token.term).map((term) => ({ ...token, term })),
  );
  return [...tokens, ...typoTokens];
}
