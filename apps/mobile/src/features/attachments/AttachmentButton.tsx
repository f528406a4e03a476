import { useMutation } from '@tanstack/react-query'
import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { MenuSheet } from '@/components/ui/MenuSheet'
import { Sheet } from '@/components/ui/Sheet'
import { useServices } from '@/lib/services/services-context'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE } from '@/theme/tokens'

import { AttachmentForm } from './AttachmentForm'
import { RefusalNotice } from './RefusalNotice'
import {
  selectAttachment,
  type Selection,
  selectJpegCopy,
  UNREADABLE_FILE_REFUSAL,
} from './selection'

const SOURCE_ITEMS = [
  { source: 'camera', title: 'Camera', subtitle: 'Take a photo', icon: Camera },
  { source: 'gallery', title: 'Gallery', subtitle: 'Photo or video', icon: Images },
  { source: 'file', title: 'File', subtitle: 'PDF, Word, Excel or text', icon: FileText },
] as const

const FORM_TITLES = { image: 'Send photo', video: 'Send video', document: 'Send document' }

export function AttachmentButton({ conversationId }: { conversationId: string }) {
  const { colors } = useTheme()
  const { files } = useServices()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [selection, setSelection] = useState<Selection | null>(null)
  const { mutate: runSelection, isPending } = useMutation({
    mutationFn: (select: () => Promise<Selection | null>) => select(),
    onSuccess: (result) => setSelection(result),
    onError: () => setSelection(UNREADABLE_FILE_REFUSAL),
  })
  const closeSheet = () => setSelection(null)

  return (
    <>
      {isPending ? (
        <ActivityIndicator
          accessible
          accessibilityLabel="Preparing file"
          color={colors.text}
          style={styles.spinner}
        />
      ) : (
        <IconButton icon={Plus} label="Attach" onPress={() => setIsMenuOpen(true)} />
      )}
      <MenuSheet
        title="Attach"
        isOpen={isMenuOpen}
        items={SOURCE_ITEMS.map(({ source, ...item }) => ({
          ...item,
          onSelect: () => runSelection(() => selectAttachment(files, source)),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
      {/* One sheet for both states: iOS cannot present a modal while another is closing. */}
      {selection && (
        <Sheet isOpen title={getSheetTitle(selection)} onClose={closeSheet}>
          {selection.status === 'ready' ? (
            <AttachmentForm
              conversationId={conversationId}
              attachment={selection.attachment}
              onClose={closeSheet}
            />
          ) : (
            <RefusalNotice
              refusal={selection}
              isResizing={isPending}
              onResize={(photo) => runSelection(() => selectJpegCopy(files, photo))}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  )
}

function getSheetTitle(selection: Selection): string {
  return selection.status === 'ready' ? FORM_TITLES[selection.attachment.type] : selection.title
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
})
