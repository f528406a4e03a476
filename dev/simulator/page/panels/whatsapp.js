import { addPanel, pollJson, sendJson, sendRequest } from '../panel.js'
import { createTranscriptItem } from './whatsapp-transcript.js'

const panel = addPanel(
  `
  <h2>WhatsApp</h2>
  <label>Write as <select><option value="">A new customer</option></select></label>
  <div class="row">
    <label>Your name <input name="name" form="whatsapp-form" value="Alex Morgan" required /></label>
    <label>Your phone <input name="phone" form="whatsapp-form" value="+447700900999" required
      type="tel" pattern="\\s*(\\+|00)(\\W*\\d){8,15}\\s*" title="A number with its country code" /></label>
  </div>
  <ol class="transcript" aria-label="WhatsApp chat" data-empty-text="What you send, and new replies from Fernhill Coffee, appear here."></ol>
  <form id="whatsapp-form">
    <label>Message <input name="text" placeholder="When are you open?" autocomplete="off" dir="auto" /></label>
    <button>Send</button>
  </form>
  <label>Attach a file <input name="file" form="whatsapp-form" type="file" /></label>
  <p role="alert"></p>
`,
  'customer',
)
const form = panel.querySelector('form')
const transcript = panel.querySelector('ol')
const customerSelect = panel.querySelector('select')

function postMessage(fields) {
  if (fields.get('file').name)
    return sendRequest('/whatsapp/inbound-media', { method: 'POST', body: fields })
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

customerSelect.addEventListener('change', () => {
  const { name, phone } = form.elements
  const [option] = customerSelect.selectedOptions
  name.value = option.value ? option.text : name.defaultValue
  phone.value = option.value || phone.defaultValue
})

async function loadSampleCustomers() {
  const namesByPhone = await (await fetch('/sample-customers')).json()
  customerSelect.append(
    ...Object.entries(namesByPhone).map(([phone, name]) => new Option(name, phone)),
  )
}

function scrollToLatest() {
  transcript.scrollTop = transcript.scrollHeight
}

// An image has no height until it loads.
transcript.addEventListener('load', scrollToLatest, { capture: true })
loadSampleCustomers()
pollJson(
  () => `/whatsapp/transcript?phone=${encodeURIComponent(form.elements.phone.value)}`,
  (entries) => {
    transcript.replaceChildren(...entries.map(createTranscriptItem))
    scrollToLatest()
  },
)
