import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'

export default defineConfig({
  ...baseConfig,
  globalSetup: './e2e/support/cluster-setup.ts',
  grep: /acceptance \d+:/,
})
