import { addPanel, createListItem, pollJson, sendJson } from '../panel.js'
import { createMediaNodes } from './whatsapp-media.js'

const panel = addPanel(`
  <h2>WhatsApp</h2>
  <div class="row">
    <label>Your name <input name="name" form="whatsapp-form" value="Alex Morgan" required /></label>
    <label>Your phone <input name="phone" form="whatsapp-form" value="+447700900999" required /></label>
  </div>
  <ol class="transcript" aria-label="WhatsApp chat"></ol>
  <form id="whatsapp-form">
    <label>Message <input name="text" placeholder="When are you open?" autocomplete="off" /></label>
    <button>Send</button>
  </form>
  <label>Attach a file <input name="file" form="whatsapp-form" type="file" /></label>
  <p role="alert"></p>
`)
const form = panel.querySelector('form')
const transcript = panel.querySelector('ol')

function createTranscriptItem({ content, is_inbound }) {
  const item = createListItem('', is_inbound ? 'inbound' : '')
  item.append(...(createMediaNodes(content) ?? [content.text?.body ?? `[${content.type}]`]))
  return item
}

function postMessage(fields) {
  if (fields.get('file').name)
    return fetch('/whatsapp/inbound-media', { method: 'POST', body: fields })
  fields.delete('file')
  return sendJson('POST', '/whatsapp/inbound', Object.fromEntries(fields))
}

form.addEventListener('submit', async (event) => {
  event.preventDefault()
  const { text, file } = form.elements
  if (!text.value && !file.value) return
  const response = await postMessage(new FormData(form))
  panel.querySelector('[role=alert]').textContent = response.ok
    ? ''
    : 'Not sent. Is the API running?'
  if (response.ok) text.value = file.value = ''
})

pollJson(
  () => `/whatsapp/transcript?phone=${encodeURIComponent(form.elements.phone.value)}`,
  (entries) => {
    transcript.replaceChildren(...entries.map(createTranscriptItem))
    transcript.scrollTop = transcript.scrollHeight
  },
)
