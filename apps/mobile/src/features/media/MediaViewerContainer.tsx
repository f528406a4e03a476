import { Redirect, Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'

import { darkTheme, ThemeContext } from '@/theme/theme-context'

import { MediaViewer } from './MediaViewer'
import { useViewerStore } from './viewer-store'

export function MediaViewerContainer() {
  const media = useViewerStore((state) => state.media)
  if (!media) return <Redirect href="/" />
  return (
    <ThemeContext value={darkTheme}>
      <Stack.Screen options={{ animation: 'fade' }} />
      <StatusBar style="light" />
      <MediaViewer media={media} />
    </ThemeContext>
  )
}
