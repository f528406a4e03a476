import { expect, it } from 'vitest'

import { splitLinks } from './links'

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['https://example.com/wiki/Mocha_(coffee), yes', ['https://example.com/wiki/Mocha_(coffee)']],
  ['http://a.example\nhttp://b.example', ['http://a.example', 'http://b.example']],
  ['javascript:alert(1) data:text/html,hi', []],
])('finds the links in %j', (text, expectedHrefs) => {
  expect(splitLinks(text).flatMap((segment) => segment.href ?? [])).toEqual(expectedHrefs)
})

it('keeps every character of the text', () => {
  const text = '<a href="https://example.com">Hi</a>\n\nwww.example.com!'

  const parts = splitLinks(text).map((segment) => segment.text)

  expect(parts.join('')).toBe(text)
})
