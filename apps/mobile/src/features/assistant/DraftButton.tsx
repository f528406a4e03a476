import { useMutation } from '@tanstack/react-query'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import type { AssistantReplyResponse } from '@/api/generated'
import { draftReplyMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Button } from '@/components/ui/Button'
import { ButtonStack } from '@/components/ui/ButtonStack'
import { IconButton } from '@/components/ui/IconButton'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/components/ui/toast-store'
import { getDraft, setDraft } from '@/features/composer/draft-store'
import { Bubble } from '@/features/messages/Bubble'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE } from '@/theme/tokens'

import { getAssistantErrorMessage } from './assistant-errors'

/** Fills the composer with the assistant's reply. It asks before it changes typed text. */
export function DraftButton({ conversationId }: { conversationId: string }) {
  const { colors } = useTheme()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const mutation = useMutation(draftReplyMutation())
  const suggestedText = mutation.data?.reply ?? ''

  function receiveDraft({ reply }: AssistantReplyResponse): void {
    if (reply === null) showToast('The assistant has no answer for this one.')
    // The store is read now, because the agent can type while the request runs.
    else if (getDraft(conversationId).trim()) setIsSheetOpen(true)
    else setDraft(conversationId, reply)
  }

  function requestDraft(): void {
    mutation.mutate(
      { path: { conversation_id: conversationId } },
      { onSuccess: receiveDraft, onError: (error) => showToast(getAssistantErrorMessage(error)) },
    )
  }

  function applyText(text: string): void {
    setDraft(conversationId, text)
    setIsSheetOpen(false)
  }

  return (
    <>
      {mutation.isPending ? (
        <ActivityIndicator
          accessible
          accessibilityLabel="Drafting a reply"
          color={colors.assistant}
          style={styles.indicator}
        />
      ) : (
        <IconButton
          icon={Sparkles}
          label="Draft with assistant"
          color="textSecondary"
          onPress={requestDraft}
        />
      )}
      <Sheet title="Assistant’s draft" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Bubble variant="bot">
          <Text>{suggestedText}</Text>
        </Bubble>
        <ButtonStack>
          <Button
            label="Add to my text"
            onPress={() => applyText(`${getDraft(conversationId).trimEnd()}\n${suggestedText}`)}
          />
          <Button
            label="Replace my text"
            variant="secondary"
            onPress={() => applyText(suggestedText)}
          />
          <Button label="Cancel" variant="plain" onPress={() => setIsSheetOpen(false)} />
        </ButtonStack>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
})
