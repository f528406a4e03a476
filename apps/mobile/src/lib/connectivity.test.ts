import NetInfo from '@react-native-community/netinfo'
import { focusManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { observeDeviceState } from './connectivity'

it('reads the network state again on a return to the foreground', () => {
  observeDeviceState('http://api.test')

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active')

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})

it('is not in the foreground after a background start', () => {
  AppState.currentState = 'background'

  observeDeviceState('http://api.test')

  expect(focusManager.isFocused()).toBe(false)
})
