import { useQueries } from '@tanstack/react-query'

import {
  getWebChannelOptions,
  getWhatsappChannelOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { StackScreen } from '@/components/common/StackScreen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { WebChannelContainer } from '@/features/web-channel/WebChannelContainer'

import { WhatsAppChannelContainer } from './WhatsAppChannelContainer'

export function ChannelsScreen() {
  const queries = useQueries({ queries: [getWhatsappChannelOptions(), getWebChannelOptions()] })
  // Each channel has its own fallback, which would appear twice if neither can load.
  const isUnavailable = queries.every(({ data, isFetching }) => !data && !isFetching)
  const refetch = () => Promise.all(queries.map((query) => query.refetch()))
  return (
    <StackScreen title="Channels">
      <ScreenScrollView>
        {isUnavailable ? (
          <QueryFallback query={{ ...queries[0], refetch }} skeleton={null} />
        ) : (
          <>
            <WhatsAppChannelContainer />
            <WebChannelContainer />
          </>
        )}
      </ScreenScrollView>
    </StackScreen>
  )
}
