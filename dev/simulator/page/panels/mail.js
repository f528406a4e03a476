import { addPanel, createRecordItem, pollJson } from '../panel.js'

const LINK_PATTERN = /^(https?:\/\/\S+)$/m

const list = addPanel(`
  <h2>Mail</h2>
  <ol aria-label="Mail" data-empty-text="Invitations and password resets appear here."></ol>
`).querySelector('ol')

function createBodyNode(text) {
  if (!LINK_PATTERN.test(text)) return text
  return Object.assign(document.createElement('a'), {
    href: text,
    target: '_blank',
    textContent: 'Open the link',
  })
}

function createMailItem({ subject, to, body }) {
  return createRecordItem(subject, to, ...body.trim().split(LINK_PATTERN).map(createBodyNode))
}

pollJson(
  () => '/mail',
  (mail) => list.replaceChildren(...mail.toReversed().map(createMailItem)),
)
