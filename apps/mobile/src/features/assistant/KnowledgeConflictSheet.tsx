import { Button } from '@/components/ui/Button'
import { ButtonStack } from '@/components/ui/ButtonStack'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'

interface KnowledgeConflictSheetProps {
  isOpen: boolean
  onMerge: () => void
  onOverwrite: () => void
  onClose: () => void
}

export function KnowledgeConflictSheet({
  onMerge,
  onOverwrite,
  ...sheetProps
}: KnowledgeConflictSheetProps) {
  return (
    <Sheet title="The knowledge has changed" {...sheetProps}>
      <Text color="textSecondary">
        Another admin saved changes while you were editing. Yours are not saved yet.
      </Text>
      <ButtonStack>
        <Button label="Combine and review" onPress={onMerge} />
        <Button label="Replace their changes" variant="destructive" onPress={onOverwrite} />
        <Button label="Keep editing" variant="plain" onPress={sheetProps.onClose} />
      </ButtonStack>
    </Sheet>
  )
}
