const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const WebSocket = require('ws')

/** Exposes Node's network classes, because the preset replaces the globals with stubs. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.nodeNetwork = {
      fetch,
      Request,
      Response,
      Headers,
      FormData,
      AbortController,
      WebSocket,
    }
  }
}
