import type { MessageResponse } from '@/api/generated'

import { ContactCardContent } from './ContactCardContent'
import { LocationContent } from './LocationContent'
import { OrderContent } from './OrderContent'
import { PlaceholderContent } from './PlaceholderContent'

export function RichContent({ message }: { message: MessageResponse }) {
  const { details } = message
  if (details?.location) return <LocationContent location={details.location} />
  if (details?.order_items) {
    return <OrderContent items={details.order_items} note={details.order_note} />
  }
  if (details?.contact_cards) {
    return details.contact_cards.map((card, index) => (
      <ContactCardContent key={index} card={card} />
    ))
  }
  return <PlaceholderContent message={message} />
}
