const euroFormat = new Intl.NumberFormat('en-IE', { style: 'currency', currency: 'EUR' });

/** `€1,234.50` */
export function formatPrice(cents: number): string {
  return euroFormat.format(cents / 100);
}
