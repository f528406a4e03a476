const POLL_INTERVAL_MS = 1000

/** `markup` must be a constant: dynamic text goes through `createListItem`. */
export function addPanel(markup, column = 'services') {
  const section = document.createElement('section')
  section.innerHTML = markup
  document.getElementById(column).append(section)
  return section
}

export function createListItem(text, className = '') {
  return Object.assign(document.createElement('li'), { textContent: text, className, dir: 'auto' })
}

export function createRecordItem(title, recipient, ...bodyNodes) {
  const item = createListItem('')
  item.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('small'), { textContent: `To ${recipient}` }),
    ...bodyNodes,
  )
  return item
}

/** Resolves to `Response.error()` when the simulator is unreachable. */
export async function sendRequest(path, options) {
  const response = await fetch(path, options).catch(() => Response.error())
  document.getElementById('connection-error').hidden = response.type !== 'error'
  return response
}

export function sendJson(method, path, body) {
  const headers = { 'Content-Type': 'application/json' }
  return sendRequest(path, { method, headers, body: JSON.stringify(body) })
}

/** Calls `onChange` with the response body of `getPath()` whenever it differs from the last. */
export function pollJson(getPath, onChange) {
  let previousText
  async function fetchLatest() {
    const response = await sendRequest(getPath())
    if (!response.ok) return
    const text = await response.text()
    if (text !== previousText) onChange(JSON.parse(text))
    previousText = text
  }
  fetchLatest()
  setInterval(fetchLatest, POLL_INTERVAL_MS)
}
