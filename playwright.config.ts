import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/node/findChromium';

const DISABLED_FEATURES = [
  // Each new window would spend over a second of CPU time on its address bar's popups.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  // This list replaces Playwright's, so it repeats the features that use the network.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, Chromium's emulation of one is slower than its software rasterizer.
      args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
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
