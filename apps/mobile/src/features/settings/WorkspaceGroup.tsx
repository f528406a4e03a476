import { router } from 'expo-router'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Workflow from 'lucide-react-native/icons/workflow'

import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { AssistantRow } from '@/features/assistant/AssistantRow'
import { ChannelsRow } from '@/features/channels/ChannelsRow'
import { SavedRepliesSettingsRow } from '@/features/saved-replies/SavedRepliesSettingsRow'
import { useAccount } from '@/features/session/account-context'
import { TeamRow } from '@/features/team/TeamRow'

export function WorkspaceGroup() {
  const { member } = useAccount()
  const isAdmin = member.role === 'admin'
  return (
    <ListGroup title="Workspace">
      {isAdmin && <TeamRow />}
      {isAdmin && <AssistantRow />}
      {isAdmin && (
        <ListRow
          title="Automations"
          icon={Workflow}
          hasChevron
          onPress={() => router.navigate('/settings/automations')}
        />
      )}
      {isAdmin && (
        <ListRow
          title="Reports"
          icon={ChartColumn}
          hasChevron
          onPress={() => router.navigate('/settings/reports')}
        />
      )}
      <SavedRepliesSettingsRow />
      {isAdmin && <ChannelsRow />}
    </ListGroup>
  )
}
