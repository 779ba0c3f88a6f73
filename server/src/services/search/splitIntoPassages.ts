const MAX_PASSAGE_LENGTH = 2000;

/** Where a passage may end, most suitable first. The first excludes the spaces within a phone number. */
const PASSAGE_ENDS = [/$|[\n。]|(?<![\d ().-])\s/, /\s/, /(?:)/];
const PASSAGE_PATTERN = new RegExp(
  PASSAGE_ENDS.map(({ source }) => `.{1,${MAX_PASSAGE_LENGTH}}(?:${source})`).join('|'),
  'gsu',
);

/** Cuts a long text, such as an email, into parts that take about a millisecond each to tokenize. */
export function splitIntoPassages(text: string): string[] {
  return text.match(PASSAGE_PATTERN) ?? [];
}
