import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { StackHeader } from '@/components/ui/StackHeader'
import { WebChannelContainer } from '@/features/web-channel/WebChannelContainer'

import { WhatsAppChannelContainer } from './WhatsAppChannelContainer'

export function ChannelsScreen() {
  return (
    <Screen>
      <StackHeader title="Channels" />
      <ScreenScrollView>
        <WhatsAppChannelContainer />
        <WebChannelContainer />
      </ScreenScrollView>
    </Screen>
  )
}
