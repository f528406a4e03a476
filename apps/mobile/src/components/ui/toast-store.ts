import { useEffect, useId } from 'react'
import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'

interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }))

/** Whether the calling `ToastHost` was mounted last, which puts it in the topmost modal. */
export function useIsTopmostHost(): boolean {
  const hostId = useId()
  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }))
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }))
  }, [hostId])
  return useHostStore(({ hostIds }) => hostIds.at(-1) === hostId)
}

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } })
  AccessibilityInfo.announceForAccessibility(message)
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}
