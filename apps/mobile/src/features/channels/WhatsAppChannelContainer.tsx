import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { useAccount } from '@/features/session/account-context'

export function WhatsAppChannelContainer() {
  const { workspace } = useAccount()
  return (
    <ListGroup title="WhatsApp">
      <ListRow title={workspace.whatsapp_phone_number_id ? 'Connected' : 'Not connected'} />
    </ListGroup>
  )
}
