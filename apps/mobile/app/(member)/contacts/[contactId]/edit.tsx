import { useLocalSearchParams } from 'expo-router'

import { EditContactContainer } from '@/features/contact/EditContactContainer'

export default function EditContactRoute() {
  const { contactId } = useLocalSearchParams<{ contactId: string }>()
  return <EditContactContainer contactId={contactId} />
}
