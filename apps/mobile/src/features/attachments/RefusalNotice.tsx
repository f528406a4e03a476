import { openSettings } from 'expo-linking'

import { Button } from '@/components/ui/Button'
import { ButtonStack } from '@/components/ui/ButtonStack'
import { Text } from '@/components/ui/Text'

import type { PickedFile } from './attachment-rules'
import type { Refusal } from './selection'

interface RefusalNoticeProps {
  refusal: Refusal
  isResizing: boolean
  onResize: (photo: PickedFile) => void
  onClose: () => void
}

export function RefusalNotice({ refusal, isResizing, onResize, onClose }: RefusalNoticeProps) {
  const { message, isPermissionDenied, oversizedPhoto } = refusal

  function openPhoneSettings(): void {
    onClose()
    void openSettings()
  }

  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <ButtonStack>
        {isPermissionDenied && <Button label="Open settings" onPress={openPhoneSettings} />}
        {oversizedPhoto && (
          <Button
            label="Send a smaller copy"
            isLoading={isResizing}
            onPress={() => onResize(oversizedPhoto)}
          />
        )}
        {isPermissionDenied || oversizedPhoto ? (
          <Button label="Cancel" variant="plain" onPress={onClose} />
        ) : (
          <Button label="OK" variant="secondary" onPress={onClose} />
        )}
      </ButtonStack>
    </>
  )
}
