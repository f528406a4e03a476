import { StackScreen } from '@/components/common/StackScreen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { WebChannelContainer } from '@/features/web-channel/WebChannelContainer'

import { WhatsAppChannelContainer } from './WhatsAppChannelContainer'

export function ChannelsScreen() {
  return (
    <StackScreen title="Channels">
      <ScreenScrollView>
        <WhatsAppChannelContainer />
        <WebChannelContainer />
      </ScreenScrollView>
    </StackScreen>
  )
}
