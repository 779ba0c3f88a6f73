const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const displayNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

// Intl cannot list languages, so every two-letter code is looked up once.
const codesByEnglishName = new Map(
  LETTERS.flatMap((first) => LETTERS.map((second) => new Intl.Locale(first + second).language)).map(
    (code) => [displayNames.of(code)?.toLowerCase(), code],
  ),
);

/** Converts an engine's language, either a code (`es`) or an English name (`spanish`), to a code. */
export function parseLanguageCode(codeOrName: string): string | undefined {
  const normalized = codeOrName.toLowerCase();
  return codesByEnglishName.get(normalized) ?? (/^[a-z]{2,3}$/.test(normalized) ? normalized : undefined);
}
