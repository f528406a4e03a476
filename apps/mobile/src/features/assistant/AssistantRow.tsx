import { router } from 'expo-router'
import Bot from 'lucide-react-native/icons/bot'

import { ListRow } from '@/components/ui/ListRow'
import { useAccount } from '@/features/session/account-context'

export function AssistantRow() {
  const { workspace } = useAccount()
  return (
    <ListRow
      icon={Bot}
      title="Assistant"
      value={workspace.assistant_enabled ? 'On' : 'Off'}
      hasChevron
      onPress={() => router.navigate('/settings/assistant')}
    />
  )
}
