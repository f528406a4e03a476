/* global jest */
require('react-native-gesture-handler/jestSetup')

Object.assign(globalThis, globalThis.nodeNetwork)

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('expo-notifications', () => require('./expo-notifications-mock'))
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }))
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: jest.fn(),
}))
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }))

// The test renderer has no layout, and FlashList renders no item in a list without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}))

// The preset's Modal never calls `onDismiss`, which a menu waits for on iOS.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useRef } = require('react')
  function Modal({ visible, onDismiss, children }) {
    const wasVisible = useRef(false)
    useEffect(() => {
      if (wasVisible.current && !visible) onDismiss?.()
      wasVisible.current = visible
    })
    return visible ? children : null
  }
  return { __esModule: true, default: Modal }
})

// Jest resolves the CommonJS build, whose callbacks the worklets plugin does not recognize.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: ({ children }) => children,
}))
