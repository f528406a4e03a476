import { QueryClient } from '@tanstack/react-query'

import { isTransientError } from '@/api/errors'

const MAX_RETRY_COUNT = 2

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
    },
    // By default a mutation waits while offline and runs later, when its user has forgotten it.
    mutations: { networkMode: 'always' },
  },
})
