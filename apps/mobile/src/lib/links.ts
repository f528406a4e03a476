import { openURL } from 'expo-linking'

import { showToast } from '@/components/ui/toast-store'

export function openLink(url: string): void {
  openURL(url).catch(() => showToast('No app on this phone can open that link.'))
}
