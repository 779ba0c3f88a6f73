/** A saved reply refers to each of these as `{field}`. */
export const SAVED_REPLY_FIELDS = ['customer', 'vehicle', 'staff', 'dealership'] as const;

export type SavedReplyField = (typeof SAVED_REPLY_FIELDS)[number];

const FIELD_PATTERN = new RegExp(`( ?)\\{(${SAVED_REPLY_FIELDS.join('|')})\\}`, 'g');

/** An empty value also removes the space before its field, so "Hi {customer}," becomes "Hi,". */
export function fillSavedReply(body: string, values: Record<SavedReplyField, string>): string {
  return body.replace(FIELD_PATTERN, (_match, space: string, field: SavedReplyField) =>
    values[field] === '' ? '' : space + values[field],
  );
}
