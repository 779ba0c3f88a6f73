const SIGNATURE = /\n— (.+)$/;

/** Appends the name that a visitor typed. Deleting the customer finds it again with `findSignatureName`. */
export function appendSignature(body: string, name: string): string {
  return `${body}\n— ${name}`;
}

export function findSignatureName(body: string): string | undefined {
  return SIGNATURE.exec(body)?.[1];
}
