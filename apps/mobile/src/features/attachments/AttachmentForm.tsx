import { useMutation } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import { TextField } from '@/components/ui/TextField'
import { setDraft, useDraft } from '@/features/composer/draft-store'
import { playLightHaptic } from '@/lib/haptics'
import { useServices } from '@/lib/services/services-context'
import { countExcessCharacters, describeExcessLength } from '@/lib/text-length'
import { spacing } from '@/theme/tokens'

import { enqueueAttachment } from './attachment-queue'
import { type Attachment, MAX_CAPTION_LENGTH } from './attachment-rules'
import { AttachmentPreview } from './AttachmentPreview'

interface AttachmentFormProps {
  conversationId: string
  attachment: Attachment
  onClose: () => void
}

/** The caption is the conversation's draft, so closing the form loses no text. */
export function AttachmentForm({ conversationId, attachment, onClose }: AttachmentFormProps) {
  const { files } = useServices()
  const caption = useDraft(conversationId)
  const excessLength = countExcessCharacters(caption, MAX_CAPTION_LENGTH)
  const enqueue = useMutation({
    mutationFn: () => enqueueAttachment(files, conversationId, attachment, caption.trim()),
    onSuccess: () => {
      setDraft(conversationId, '')
      playLightHaptic()
      onClose()
    },
  })

  return (
    <>
      <AttachmentPreview attachment={attachment} />
      <TextField
        label="Caption"
        placeholder="Optional"
        multiline
        value={caption}
        error={describeExcessLength(excessLength, 'send')}
        onChangeText={(text) => setDraft(conversationId, text)}
        style={styles.caption}
      />
      <ErrorText
        message={enqueue.error && 'The file could not be saved. Free up some space and try again.'}
      />
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <View style={styles.sendAction}>
          <Button
            label="Send"
            isLoading={enqueue.isPending}
            isDisabled={excessLength > 0}
            onPress={enqueue.mutate}
          />
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  caption: { minHeight: 46, maxHeight: 96 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  sendAction: { flex: 1 },
})
