import { addPanel, createListItem, pollJson } from '../panel.js'

const LINK_PATTERN = /^https?:\/\/\S+$/gm

const list = addPanel('<h2>Mail</h2><ol aria-label="Mail"></ol>').querySelector('ol')

function createLink(href) {
  return Object.assign(document.createElement('a'), {
    href,
    target: '_blank',
    textContent: 'Open the link',
  })
}

function createMailItem(mail) {
  const item = createListItem(`${mail.subject}\nTo ${mail.to}\n\n${mail.body}`)
  item.append(...(mail.body.match(LINK_PATTERN) ?? []).map(createLink))
  return item
}

pollJson(
  () => '/mail',
  (mail) => list.replaceChildren(...mail.toReversed().map(createMailItem)),
)
