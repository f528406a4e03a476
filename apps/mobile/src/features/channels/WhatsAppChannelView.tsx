import Copy from 'lucide-react-native/icons/copy'
import KeyRound from 'lucide-react-native/icons/key-round'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Unplug from 'lucide-react-native/icons/unplug'
import { ActivityIndicator } from 'react-native'

import type { WhatsAppChannelResponse } from '@/api/generated'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { useTheme } from '@/theme/theme-context'

import { ConnectionStatusRow } from './ConnectionStatusRow'

interface WhatsAppChannelViewProps {
  channel: WhatsAppChannelResponse
  isChecking: boolean
  onCheck: () => void
  onEdit: () => void
  onCopyWebhookUrl: (url: string) => void
  onDisconnect: () => void
}

export function WhatsAppChannelView({ channel, isChecking, ...actions }: WhatsAppChannelViewProps) {
  const { colors } = useTheme()
  const { connection } = channel
  return (
    <ListGroup
      title="WhatsApp"
      footer="Paste the webhook address into your Meta app, under WhatsApp, Configuration."
    >
      {connection && <ConnectionStatusRow connection={connection} />}
      {!channel.is_webhook_configured && (
        <ListRow
          title="Messages can’t arrive yet"
          subtitle="Ask whoever runs your Baton server to add the WhatsApp app secret and verify token."
          icon={TriangleAlert}
          color="warning"
        />
      )}
      {connection ? (
        <ListRow
          title="Number and access token"
          subtitle={
            [connection.verified_name, connection.display_phone_number]
              .filter(Boolean)
              .join(' · ') || `ID ${connection.phone_number_id}`
          }
          icon={KeyRound}
          hasChevron
          onPress={actions.onEdit}
        />
      ) : (
        <ListRow
          title="Connect WhatsApp"
          subtitle="Answer your business number’s chats in Baton."
          icon={MessageCircle}
          hasChevron
          onPress={actions.onEdit}
        />
      )}
      <ListRow
        title="Copy webhook address"
        subtitle={channel.webhook_url}
        subtitleLineCount={1}
        icon={Copy}
        onPress={() => actions.onCopyWebhookUrl(channel.webhook_url)}
      />
      {connection && (
        <ListRow
          title={isChecking ? 'Checking…' : 'Check connection'}
          icon={RefreshCw}
          trailing={isChecking && <ActivityIndicator color={colors.textSecondary} />}
          isDisabled={isChecking}
          onPress={actions.onCheck}
        />
      )}
      {connection && (
        <ListRow title="Disconnect" icon={Unplug} color="error" onPress={actions.onDisconnect} />
      )}
    </ListGroup>
  )
}
