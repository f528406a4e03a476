import { addPanel, createListItem, pollJson, sendJson } from '../panel.js'

const panel = addPanel(`
  <h2>WhatsApp</h2>
  <div class="row">
    <label>Your name <input name="name" form="whatsapp-form" value="Alex Morgan" required /></label>
    <label>Your phone <input name="phone" form="whatsapp-form" value="+447700900999" required /></label>
  </div>
  <ol class="transcript" aria-label="WhatsApp chat"></ol>
  <form id="whatsapp-form">
    <label>Message <input name="text" placeholder="When are you open?" autocomplete="off" required /></label>
    <button>Send</button>
  </form>
  <p role="alert"></p>
`)
const form = panel.querySelector('form')
const transcript = panel.querySelector('ol')

function createTranscriptItem({ content, is_inbound }) {
  return createListItem(content.text?.body ?? `[${content.type}]`, is_inbound ? 'inbound' : '')
}

form.addEventListener('submit', async (event) => {
  event.preventDefault()
  const response = await sendJson(
    'POST',
    '/whatsapp/inbound',
    Object.fromEntries(new FormData(form)),
  )
  panel.querySelector('[role=alert]').textContent = response.ok
    ? ''
    : 'Not sent. Is the API running?'
  if (response.ok) form.elements.text.value = ''
})

pollJson(
  () => `/whatsapp/transcript?phone=${encodeURIComponent(form.elements.phone.value)}`,
  (entries) => {
    transcript.replaceChildren(...entries.map(createTranscriptItem))
    transcript.scrollTop = transcript.scrollHeight
  },
)
