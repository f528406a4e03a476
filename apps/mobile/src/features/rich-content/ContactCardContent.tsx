import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import User from 'lucide-react-native/icons/user'

import type { ContactCard } from '@/api/generated'

import { CardFrame } from './CardFrame'
import { CardLink } from './CardLink'

// A customer wrote these values, so they must not add dial codes or mail headers to the URL.
function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`
}

function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`
}

export function ContactCardContent({ card }: { card: ContactCard }) {
  return (
    <CardFrame icon={User} title={card.name ?? 'Contact'} subtitle={card.organization}>
      {card.phones.map((phone, index) => (
        <CardLink key={index} icon={Phone} label={phone} url={buildPhoneUrl(phone)} />
      ))}
      {card.emails.map((email, index) => (
        <CardLink key={index} icon={Mail} label={email} url={buildEmailUrl(email)} />
      ))}
    </CardFrame>
  )
}
