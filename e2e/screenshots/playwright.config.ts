import { defineConfig } from '@playwright/test'

import testConfig from '../playwright.config'

export default defineConfig({
  ...testConfig,
  testMatch: '*.screenshots.ts',
  timeout: 240_000,
  // These tests change the simulator's settings, which apply to every workspace.
  workers: 1,
})
