import { createListItem } from '../panel.js'
import { createMediaNodes } from './whatsapp-media.js'

const FORMATTERS_BY_TYPE = {
  location: ({ name, address }) => `Location: ${name}, ${address}`,
  contacts: ([card]) => `Contact: ${card.name.formatted_name}`,
  order: ({ product_items }) =>
    `Order: ${product_items.map((item) => `${item.quantity} × ${item.product_retailer_id}`).join(', ')}`,
  button: ({ text }) => text,
  unsupported: () => 'You started a poll',
  reaction: ({ emoji }) => `You reacted with ${emoji}`,
  edit: ({ message }) => `You edited your text: ${message.text.body}`,
  revoke: () => 'You deleted your text',
}

function formatContent(content) {
  return content.text?.body ?? FORMATTERS_BY_TYPE[content.type](content[content.type])
}

export function createTranscriptItem({ content, is_inbound }) {
  const item = createListItem('', is_inbound ? 'inbound' : '')
  item.append(...(createMediaNodes(content) ?? [formatContent(content)]))
  return item
}
