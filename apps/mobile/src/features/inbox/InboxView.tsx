import type { PropsWithChildren } from 'react'

import { ConnectionBanner } from '@/components/common/ConnectionBanner'
import { ContentSurface } from '@/components/ui/ContentSurface'
import { Screen } from '@/components/ui/Screen'
import { TabHeader } from '@/components/ui/TabHeader'
import { Text } from '@/components/ui/Text'

export function InboxView({
  workspaceName,
  children,
}: PropsWithChildren<{ workspaceName: string }>) {
  return (
    <Screen>
      <TabHeader title="Inbox">
        <Text variant="label" weight="regular" color="textSecondary" numberOfLines={1}>
          {workspaceName}
        </Text>
      </TabHeader>
      <ContentSurface>
        <ConnectionBanner offlineMessage="You’re offline. Showing saved chats." />
        {children}
      </ContentSurface>
    </Screen>
  )
}
