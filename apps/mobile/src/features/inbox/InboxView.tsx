import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { ConnectionBanner } from '@/components/common/ConnectionBanner'
import { ContentSurface } from '@/components/ui/ContentSurface'
import { Screen } from '@/components/ui/Screen'
import { TabHeader } from '@/components/ui/TabHeader'
import { Text } from '@/components/ui/Text'
import { ChannelFailureBanner } from '@/features/channels/ChannelFailureBanner'
import { NewChatButton } from '@/features/new-chat/NewChatButton'
import { PermissionPrompt } from '@/features/notifications/PermissionPrompt'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

interface InboxViewProps extends PropsWithChildren {
  workspaceName: string
  searchField: ReactNode
  filterBar: ReactNode
}

export function InboxView({ workspaceName, searchField, filterBar, children }: InboxViewProps) {
  return (
    <Screen>
      <TabHeader title="Inbox">
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          weight="regular"
          color="textSecondary"
          numberOfLines={1}
          style={styles.workspaceName}
        >
          {workspaceName}
        </Text>
        <NewChatButton />
      </TabHeader>
      {searchField}
      {filterBar}
      <ContentSurface>
        <ConnectionBanner offlineMessage="You’re offline. Showing saved chats." />
        <ChannelFailureBanner />
        <PermissionPrompt />
        {children}
      </ContentSurface>
    </Screen>
  )
}

const styles = StyleSheet.create({
  workspaceName: { flexShrink: 1, marginRight: spacing.md },
})
