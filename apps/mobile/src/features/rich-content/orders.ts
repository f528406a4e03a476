import type { OrderItem } from '@/api/generated'

export function countOrderUnits(items: OrderItem[]): number {
  return items.reduce((count, item) => count + item.quantity, 0)
}

/** Amounts in different currencies are listed, not added: "£13.00 + €18.00". */
export function formatOrderTotal(items: OrderItem[]): string {
  const totals = new Map<string, number>()
  for (const { currency, quantity, unit_price } of items) {
    if (currency === null || unit_price === null) return 'No price'
    totals.set(currency, (totals.get(currency) ?? 0) + quantity * unit_price)
  }
  return Array.from(totals, ([currency, total]) =>
    total.toLocaleString('en', { style: 'currency', currency }),
  ).join(' + ')
}
