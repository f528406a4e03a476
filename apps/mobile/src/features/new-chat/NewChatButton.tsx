import { router } from 'expo-router'
import SquarePen from 'lucide-react-native/icons/square-pen'

import { IconButton } from '@/components/ui/IconButton'
import { useAccount } from '@/features/session/account-context'

/** Renders nothing without WhatsApp: a web chat can be started only by its visitor. */
export function NewChatButton() {
  const { workspace } = useAccount()
  if (workspace.whatsapp_phone_number_id === null) return null
  return (
    <IconButton
      icon={SquarePen}
      label="New chat"
      onPress={() => router.navigate('/sheets/new-chat')}
    />
  )
}
