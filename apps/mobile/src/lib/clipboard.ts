import { setStringAsync } from 'expo-clipboard'

import { showToast } from '@/components/ui/toast-store'

export async function copyText(text: string, confirmation = 'Copied'): Promise<void> {
  await setStringAsync(text)
  showToast(confirmation)
}
