import type { ConfigContext, ExpoConfig } from 'expo/config'

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.BATON_API_URL
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`BATON_API_URL=${apiUrl} must be the https:// address of the Baton server`)
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: { ...config.extra, apiUrl: apiUrl.replace(/\/+$/, '') },
  }
}
