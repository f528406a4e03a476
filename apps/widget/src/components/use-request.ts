import { useState } from 'preact/hooks'

import { describeFailure, type Failure } from '../chat/failures'

interface RequestState {
  isLoading: boolean
  failure: Failure | null
  /** Ignored while a request is running. */
  runRequest: (request: () => Promise<unknown>) => Promise<void>
}

export function useRequest(): RequestState {
  const [isLoading, setIsLoading] = useState(false)
  const [failure, setFailure] = useState<Failure | null>(null)

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    if (isLoading) return
    setIsLoading(true)
    setFailure(null)
    await request().catch((error) => setFailure(describeFailure(error)))
    setIsLoading(false)
  }

  return { isLoading, failure, runRequest }
}
