/** Inserts a zero-width space, so that a long email address wraps before its domain. For display only. */
export function addEmailBreakPoint(email: string): string {
  return email.replace('@', '\u200B@');
}
