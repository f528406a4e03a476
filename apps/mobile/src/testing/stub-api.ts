export const STUB_API_URL = 'http://api.test'

interface StubRequest {
  route: string
  query: Record<string, string>
  body: Record<string, unknown>
}

type RouteHandler = (request: StubRequest) => unknown

export type RouteHandlers = Record<string, RouteHandler>

const nodeFetch = globalThis.fetch

export function createErrorResponse(status: number, code: string, details = {}): Response {
  return Response.json({ code, message: code, details }, { status })
}

/** Returns a handler that passes the request to a real server at `baseUrl`. */
export function forwardRequest(baseUrl: string): RouteHandler {
  return ({ route, body }) => {
    const [method, path] = route.split(' ')
    return nodeFetch(`${baseUrl}${path}`, { method, body: JSON.stringify(body) })
  }
}

/**
 * Replaces the network. Keys have the form `GET /conversations`; a handler returns a JSON body or
 * a `Response`. Other routes give 404. The returned array receives every request.
 */
export function stubApi(handlers: RouteHandlers): StubRequest[] {
  const requests: StubRequest[] = []
  globalThis.fetch = async (input, options) => {
    const url = new URL(String(input))
    const request = {
      route: `${options?.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: JSON.parse(String(options?.body ?? '{}')),
    }
    requests.push(request)
    const handler = handlers[request.route]
    const result = handler ? await handler(request) : createErrorResponse(404, 'not_found')
    return result instanceof Response ? result : Response.json(result ?? {})
  }
  return requests
}

export function listRequestBodies(requests: StubRequest[], route: string): StubRequest['body'][] {
  return requests.filter((request) => request.route === route).map((request) => request.body)
}
