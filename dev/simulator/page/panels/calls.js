import { addPanel, createListItem, pollJson, sendJson } from '../panel.js'

const VISIBLE_LEG_COUNT = 6

const panel = addPanel(`
  <h2>Calls</h2>
  <label>Outcome
    <select>
      <option value="connected">Both sides answer</option>
      <option value="agent_no_answer">The agent does not answer (30 s)</option>
      <option value="customer_busy">The customer is busy</option>
    </select>
  </label>
  <ol aria-label="Dialed phones" data-empty-text="Tap the phone icon in a chat to place a call."></ol>
  <button hidden>Hang up as the customer</button>
`)
const outcomeSelect = panel.querySelector('select')
const hangUpButton = panel.querySelector('button')

outcomeSelect.addEventListener('change', () =>
  sendJson('PUT', '/calls', { outcome: outcomeSelect.value }),
)

hangUpButton.addEventListener('click', () =>
  sendJson('DELETE', `/calls/legs/${hangUpButton.value}/customer`),
)

pollJson(
  () => '/calls',
  (behavior) => (outcomeSelect.value = behavior.outcome),
)

pollJson(
  () => '/calls/legs',
  (legs) => {
    const items = legs
      .slice(-VISIBLE_LEG_COUNT)
      .map(({ leg, phone, status }) => createListItem(`${phone} (${leg}): ${status}`))
    panel.querySelector('ol').replaceChildren(...items)
    const answeredLeg = legs.findLast(
      ({ leg, status }) => leg === 'customer' && status === 'answered',
    )
    hangUpButton.hidden = !answeredLeg
    hangUpButton.value = answeredLeg?.provider_call_id ?? ''
  },
)
