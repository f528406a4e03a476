import { updateCachedQuery } from './cache-updates'
import { queryClient } from './query-client'

it('applies an update to a response that was in flight', async () => {
  const queryKey = ['counter']
  const request = queryClient.fetchQuery({ queryKey, queryFn: async () => ({ value: 'stale' }) })

  updateCachedQuery(queryKey, () => ({ value: 'current' }))
  await request

  expect(queryClient.getQueryData(queryKey)).toEqual({ value: 'current' })
})
