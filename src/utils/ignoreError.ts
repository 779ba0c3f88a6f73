/** Rejection handler for background work whose failure needs no action, or is retried elsewhere. */
export function ignoreError(): void {}
