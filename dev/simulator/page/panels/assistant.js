import { addPanel, pollJson, sendJson } from '../panel.js'

const form = addPanel(`
  <h2>Assistant</h2>
  <form>
    <label>Behavior
      <select name="mode">
        <option value="knowledge">Answer from the knowledge text</option>
        <option value="text">Always answer</option>
        <option value="handoff">Hand off</option>
        <option value="error">Fail with a 500</option>
        <option value="timeout">Time out</option>
      </select>
    </label>
    <label class="narrow">Delay in seconds <input name="delay_seconds" type="number" min="0" max="60" step="any" required /></label>
  </form>
`).querySelector('form')

form.addEventListener('submit', (event) => event.preventDefault())
form.addEventListener('change', () => {
  if (form.reportValidity()) sendJson('PUT', '/assistant', Object.fromEntries(new FormData(form)))
})

pollJson(
  () => '/assistant',
  (behavior) => {
    form.elements.mode.value = behavior.mode
    form.elements.delay_seconds.value = behavior.delay_seconds
  },
)
