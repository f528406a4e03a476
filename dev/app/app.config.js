const { expo: appConfig } = require('../../apps/mobile/app.json')

// Asset paths are relative to the project directory.
const config = JSON.parse(
  JSON.stringify(appConfig).replaceAll('./assets/', '../../apps/mobile/assets/'),
)

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: config.icon },
  // The routes are in apps/mobile, so this project would generate an empty route list.
  experiments: { ...config.experiments, typedRoutes: false },
}
