import { useLocalSearchParams } from 'expo-router'

import { ContactContainer } from '@/features/contact/ContactContainer'

export default function ContactRoute() {
  const { contactId } = useLocalSearchParams<{ contactId: string }>()
  return <ContactContainer contactId={contactId} />
}
