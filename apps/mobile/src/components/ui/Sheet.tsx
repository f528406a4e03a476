import { useIsFocused } from 'expo-router'
import { Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { SheetFrame, type SheetFrameProps } from './SheetFrame'
import { ToastHost } from './ToastHost'

interface SheetProps extends SheetFrameProps {
  isOpen: boolean
  /** iOS only: called when the closing animation has ended. */
  onDismiss?: () => void
}

export function Sheet({ isOpen, onDismiss, ...frameProps }: SheetProps) {
  // A modal covers every screen, including a chat that a notification opens after it.
  const isFocused = useIsFocused()
  return (
    <Modal
      visible={isOpen && isFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={frameProps.onClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView>
        <SheetFrame {...frameProps} />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  )
}
