import { renderHook } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { useDeferredAction } from './use-deferred-action'

function deferTestAction(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform)
  const { deferAction, runDeferredAction } = renderHook(useDeferredAction).result.current
  const action = jest.fn()
  deferAction(action)
  return { action, runDeferredAction }
}

it('does not run the action while an iOS sheet is closing', () => {
  expect(deferTestAction('ios').action).not.toHaveBeenCalled()
})

it('runs the action after the first dismissal only', () => {
  const { action, runDeferredAction } = deferTestAction('ios')

  runDeferredAction()
  runDeferredAction()

  expect(action).toHaveBeenCalledTimes(1)
})

it('runs the action at once on Android, which reports no dismissal', () => {
  expect(deferTestAction('android').action).toHaveBeenCalledTimes(1)
})
