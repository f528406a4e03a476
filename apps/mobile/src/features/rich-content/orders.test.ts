import { formatOrderTotal } from './orders'

const TUBES = { product_id: 'TUBE-700C', quantity: 2, unit_price: 6.5, currency: 'GBP' }
const PUMP = { product_id: 'PUMP-MINI', quantity: 1, unit_price: 18, currency: 'GBP' }

it('does not add amounts in different currencies', () => {
  expect(formatOrderTotal([TUBES, { ...PUMP, currency: 'EUR' }])).toBe('£13.00 + €18.00')
})

it('gives no total when an item has no price', () => {
  expect(formatOrderTotal([TUBES, { ...PUMP, unit_price: null }])).toBe('No price')
})
