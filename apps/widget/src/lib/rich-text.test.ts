import { expect, it } from 'vitest'

import { parseRichText } from './rich-text'

it.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(www.example.com)', 'https://www.example.com'],
  ['https://example.com/wiki/Mocha_(coffee), yes', 'https://example.com/wiki/Mocha_(coffee)'],
  ['http://example.com/_private_/file', 'http://example.com/_private_/file'],
])('finds the link in %j', (text, href) => {
  expect(parseRichText(text)).toContainEqual(expect.objectContaining({ href }))
})

it.each([
  ['*today*', { tag: 'strong', children: ['today'] }],
  ['~_old_~', { tag: 's', children: [{ tag: 'em', children: ['old'] }] }],
  ['```*a*\nb```', { tag: 'code', children: ['*a*\nb'] }],
])('formats %j', (text, expectedNode) => {
  expect(parseRichText(text)).toEqual([expectedNode])
})

it.each([
  'javascript:alert(1) data:text/html,hi',
  '<b>Hi</b>\n\nthere',
  'order_id_12 costs 2 * 3 * 4',
])('keeps %j as text', (text) => {
  expect(parseRichText(text)).toEqual([text])
})
