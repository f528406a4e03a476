import { Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { SheetFrame, type SheetFrameProps } from './SheetFrame'

interface SheetProps extends SheetFrameProps {
  isOpen: boolean
  /** iOS only: called when the closing animation has ended. */
  onDismiss?: () => void
}

export function Sheet({ isOpen, onDismiss, ...frameProps }: SheetProps) {
  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={frameProps.onClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView>
        <SheetFrame {...frameProps} />
      </GestureHandlerRootView>
    </Modal>
  )
}
