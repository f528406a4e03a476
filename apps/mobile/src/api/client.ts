import { ApiError } from './errors'
import type { ErrorResponse } from './generated'
import { client } from './generated/client.gen'

const REQUEST_TIMEOUT_MS = 20_000

interface ApiClientOptions {
  apiUrl: string
  getToken: () => string | undefined
  onTokenRejected: () => void
}

export function configureApiClient({ apiUrl, getToken, onTokenRejected }: ApiClientOptions): void {
  client.setConfig({
    baseUrl: apiUrl,
    auth: getToken,
    retry: false,
    timeout: REQUEST_TIMEOUT_MS,
    // ofetch ignores `timeout` for a request that has a signal, as every query does.
    onRequest: ({ options }) => void delete options.signal,
  })
  client.interceptors.error.clear()
  client.interceptors.error.use((body, response, request) => {
    const error = new ApiError(response.status, body as ErrorResponse | undefined)
    const usedCurrentToken = request.headers.get('Authorization') === `Bearer ${getToken()}`
    if (error.code === 'unauthenticated' && usedCurrentToken) onTokenRejected()
    return error
  })
}
