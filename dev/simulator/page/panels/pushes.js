import { addPanel, createRecordItem, pollJson } from '../panel.js'

const list = addPanel(`
  <h2>Pushes</h2>
  <ol aria-label="Pushes" data-empty-text="Sign in to the app, then ask for a person on WhatsApp."></ol>
`).querySelector('ol')

function createPushItem({ title, token, body }) {
  return createRecordItem(title, token, body)
}

pollJson(
  () => '/pushes',
  (pushes) => list.replaceChildren(...pushes.toReversed().map(createPushItem)),
)
