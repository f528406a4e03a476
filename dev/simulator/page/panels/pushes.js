import { addPanel, createListItem, pollJson } from '../panel.js'

const list = addPanel('<h2>Pushes</h2><ol aria-label="Pushes"></ol>').querySelector('ol')

function createPushItem(push) {
  return createListItem(`${push.title}: ${push.body}\nTo ${push.token}`)
}

pollJson(
  () => '/pushes',
  (pushes) => list.replaceChildren(...pushes.toReversed().map(createPushItem)),
)
