import { userInfo } from 'node:os'

import { defineConfig } from '@playwright/test'

import {
  API_PORT,
  API_URL,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_DIRECTORY,
  SIMULATOR_PORT,
  SIMULATOR_URL,
} from './support/environment'

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `${REPOSITORY_DIRECTORY}/test-results`,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'dev-api-url', value: API_URL }] }],
    },
  },
  webServer: [
    {
      command: 'apps/server/.venv/bin/python -m dev.server --reset',
      cwd: REPOSITORY_DIRECTORY,
      env: {
        API_HOST: '127.0.0.1',
        API_PORT: String(API_PORT),
        SIMULATOR_PORT: String(SIMULATOR_PORT),
        DATABASE_NAME: `baton_e2e_${userInfo().uid}_${API_PORT}`,
      },
      url: `${SIMULATOR_URL}/api-health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `vite preview --outDir dev/app/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
      cwd: REPOSITORY_DIRECTORY,
      url: PREVIEW_URL,
    },
  ],
})
