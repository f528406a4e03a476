import { signal } from '@preact/signals'
import { afterEach, expect, it, vi } from 'vitest'

import { WidgetApi } from './client'

function createApi(response: Response) {
  vi.stubGlobal('fetch', vi.fn().mockResolvedValue(response))
  const token = signal<string | null>('first-token')
  return { api: new WidgetApi(new URL('https://baton.test'), 'workspace', token), token }
}

afterEach(() => vi.unstubAllGlobals())

it.each([
  ['renewed-token', 'renewed-token'],
  [null, 'first-token'],
])('after renewed_token=%s the stored token is %s', async (renewedToken, expectedToken) => {
  const { api, token } = createApi(Response.json({ items: [], renewed_token: renewedToken }))

  await api.listMessages()

  expect(token.value).toBe(expectedToken)
})

it('discards an expired token', async () => {
  const { api, token } = createApi(Response.json({}, { status: 401 }))

  await expect(api.listMessages()).rejects.toThrow()

  expect(token.value).toBeNull()
})
