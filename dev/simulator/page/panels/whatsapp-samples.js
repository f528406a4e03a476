import { addPanel, sendJson } from '../panel.js'

const NO_TARGET_STATUS = 409

const panel = addPanel(
  `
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
`,
  'customer',
)
const form = panel.querySelector('form')

form.addEventListener('submit', async (event) => {
  event.preventDefault()
  const customerForm = document.forms['whatsapp-form']
  if (!customerForm.reportValidity()) return
  const { name, phone } = customerForm.elements
  const body = { kind: form.elements.kind.value, name: name.value, phone: phone.value }
  const response = await sendJson('POST', '/whatsapp/inbound-sample', body)
  const hint =
    response.status === NO_TARGET_STATUS
      ? 'Send a text and wait for a reply first.'
      : 'Is the API running?'
  panel.querySelector('[role=alert]').textContent = response.ok ? '' : `Not sent. ${hint}`
})
