const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** 55595 gives "$555.95", as on the repair order, in either app language. */
export function formatCents(amountCents: number): string {
  return dollarFormat.format(amountCents / 100);
}
