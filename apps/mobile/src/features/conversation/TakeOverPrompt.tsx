import Bot from 'lucide-react-native/icons/bot'
import BotOff from 'lucide-react-native/icons/bot-off'
import Hand from 'lucide-react-native/icons/hand'
import { StyleSheet, View } from 'react-native'

import type { ConversationResponse } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useAccount } from '@/features/session/account-context'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { ClaimConflictSheet } from './ClaimConflictSheet'
import { useClaim } from './use-claim'

export function TakeOverPrompt({ conversation }: { conversation: ConversationResponse }) {
  const isAssistantEnabled = useAccount().workspace.assistant_enabled
  const claim = useClaim('take-over')
  return (
    <>
      <View style={styles.caption}>
        <Icon
          icon={isAssistantEnabled ? Bot : BotOff}
          size={15}
          color={isAssistantEnabled ? 'assistant' : 'warning'}
        />
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          weight="regular"
          color="textSecondary"
          style={styles.text}
        >
          {isAssistantEnabled
            ? 'The assistant is answering this chat'
            : 'The assistant is off. Take over to reply.'}
        </Text>
      </View>
      <Button
        label="Take over"
        icon={Hand}
        isLoading={claim.isPending}
        onPress={() => claim.requestClaim(conversation.id)}
      />
      <ClaimConflictSheet claim={claim} />
    </>
  )
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
})
