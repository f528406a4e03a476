import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'

import {
  getWebChannelOptions,
  getWorkspaceOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { useAccount } from '@/features/session/account-context'

import { SetupChecklistView } from './SetupChecklistView'

/** Shows an admin the steps that a new workspace needs, until all are done. */
export function SetupChecklistContainer() {
  const { member, workspace } = useAccount()
  const isAdmin = member.role === 'admin'
  const { data: settings } = useQuery({ ...getWorkspaceOptions(), enabled: isAdmin })
  const { data: webChannel } = useQuery({ ...getWebChannelOptions(), enabled: isAdmin })
  if (!isAdmin || !settings || !webChannel) return null

  const hasChannel =
    workspace.whatsapp_phone_number_id !== null || webChannel.allowed_origins.length > 0
  const hasKnowledge = settings.assistant_knowledge !== ''
  if (hasChannel && (hasKnowledge || !workspace.assistant_enabled)) return null
  return (
    <SetupChecklistView
      hasChannel={hasChannel}
      hasKnowledge={hasKnowledge}
      onOpenChannels={() => router.navigate('/settings/channels')}
      onOpenAssistant={() => router.navigate('/settings/assistant')}
    />
  )
}
