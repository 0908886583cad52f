import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/node/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    // Without a GPU, Chromium's emulation of one is slower than its software rasterizer.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      timeout: 300_000,
    },
    { name: 'benchmark', testDir: 'benchmark', testMatch: '*.benchmark.ts', timeout: 900_000 },
  ],
});
