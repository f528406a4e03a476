import { addPanel, sendJson } from '../panel.js'

const panel = addPanel(`
  <h2>More from the WhatsApp customer</h2>
  <form>
    <label>Action
      <select name="kind">
        <option value="location">Share a location</option>
        <option value="contacts">Share a contact</option>
        <option value="order">Place an order</option>
        <option value="button">Tap a reply button</option>
        <option value="unsupported">Start a poll</option>
        <option value="reaction">React to the last reply</option>
        <option value="edit">Edit your last text</option>
        <option value="revoke">Delete your last text</option>
      </select>
    </label>
    <button>Run</button>
  </form>
  <p role="alert"></p>
`)
const form = panel.querySelector('form')

form.addEventListener('submit', async (event) => {
  event.preventDefault()
  const { name, phone } = document.forms['whatsapp-form'].elements
  const body = { kind: form.elements.kind.value, name: name.value, phone: phone.value }
  const response = await sendJson('POST', '/whatsapp/inbound-sample', body)
  panel.querySelector('[role=alert]').textContent = response.ok
    ? ''
    : 'Not sent. Start the chat with a text first.'
})
