/** Keeps the fields that the user edited, so that saving a form does not undo a colleague's other changes. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Record<string, unknown>,
): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name])) as Partial<Values>;
}
