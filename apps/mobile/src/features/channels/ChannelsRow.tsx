import { router } from 'expo-router'
import Plug from 'lucide-react-native/icons/plug'

import { ListRow } from '@/components/ui/ListRow'
import { Tag } from '@/components/ui/Tag'
import { useAccount } from '@/features/session/account-context'

export function ChannelsRow() {
  const { workspace } = useAccount()
  return (
    <ListRow
      title="Channels"
      icon={Plug}
      trailing={workspace.whatsapp_failure && <Tag label="Not sending" color="error" />}
      hasChevron
      onPress={() => router.navigate('/settings/channels')}
    />
  )
}
