import { defineConfig } from '@playwright/test'

import testConfig from '../playwright.config'

export default defineConfig({ ...testConfig, testMatch: '*.screenshots.ts', timeout: 240_000 })
