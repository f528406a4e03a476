interface StackRoute {
  key: string
  name: string
}

const COMMON_OPTIONS = {
  headerShown: false,
  // iOS 26 goes back on a swipe from anywhere, which conflicts with quoting and panning a photo.
  fullScreenGestureEnabled: false,
}
const SHEET_OPTIONS = {
  ...COMMON_OPTIONS,
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const
// A notification can open a chat above a sheet. iOS would present it as an inset page, in which
// the keyboard covers the composer.
const ABOVE_SHEET_OPTIONS = { ...COMMON_OPTIONS, presentation: 'fullScreenModal' } as const

function isSheetRoute(route: StackRoute): boolean {
  return route.name.startsWith('sheets/')
}

export function getScreenOptions(route: StackRoute, stackRoutes: StackRoute[]) {
  if (isSheetRoute(route)) return SHEET_OPTIONS
  const routeIndex = stackRoutes.findIndex(({ key }) => key === route.key)
  const isAboveSheet = stackRoutes.some((other, index) => index < routeIndex && isSheetRoute(other))
  return isAboveSheet ? ABOVE_SHEET_OPTIONS : COMMON_OPTIONS
}
