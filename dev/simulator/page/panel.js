const POLL_INTERVAL_MS = 1000

/** `markup` must be a constant: dynamic text goes through `createListItem`. */
export function addPanel(markup) {
  const section = document.createElement('section')
  section.innerHTML = markup
  document.querySelector('main').append(section)
  return section
}

export function createListItem(text, className = '') {
  return Object.assign(document.createElement('li'), { textContent: text, className })
}

export function sendJson(method, path, body) {
  const headers = { 'Content-Type': 'application/json' }
  return fetch(path, { method, headers, body: JSON.stringify(body) })
}

/** Calls `onChange` with the response body of `getPath()` whenever it differs from the last. */
export function pollJson(getPath, onChange) {
  let previousText
  async function fetchLatest() {
    const text = await (await fetch(getPath())).text()
    if (text !== previousText) onChange(JSON.parse(text))
    previousText = text
  }
  fetchLatest()
  setInterval(fetchLatest, POLL_INTERVAL_MS)
}
