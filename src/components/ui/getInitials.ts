/** Returns the first letters of the first and last word, or '' when `name` has no letters. */
export function getInitials(name: string | null): string {
  const letters = (name ?? '').split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
