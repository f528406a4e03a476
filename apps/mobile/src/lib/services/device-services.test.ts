import * as SecureStore from 'expo-secure-store'
import { shareAsync } from 'expo-sharing'

import { createDeviceServices } from './device-services'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(),
  File: jest.fn((_directory, id, name) => ({ exists: true, uri: `file:///${id}/${name}` })),
}))

const services = createDeviceServices('http://api.test')

it('stores the token so that a locked phone can read it', async () => {
  await services.secureStorage.setItem('session-token', 'token-1')

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

it('replaces the characters of a file name that Android rejects in a URI', async () => {
  const source = { uri: 'http://api.test/media/media-1' }

  await services.files.shareFile({ id: 'media-1', name: 'bill[1].txt', mime: 'text/plain', source })

  expect(shareAsync).toHaveBeenCalledWith('file:///media-1/bill_1_.txt', { mimeType: 'text/plain' })
})
