import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/support/chromium';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

const screenshotProjects = [SMALL_VIEWPORT, LARGE_VIEWPORT].flatMap((viewport) =>
  ['pt-BR', 'en'].map((locale) => ({
    name: `screenshots-${viewport.width}-${locale}`,
    testDir: 'e2e/screenshots',
    use: { viewport, locale, deviceScaleFactor: 1.5 },
  })),
);

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    timezoneId: 'America/Sao_Paulo',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'e2e/acceptance',
      use: { viewport: SMALL_VIEWPORT, locale: 'en' },
    },
    ...screenshotProjects,
  ],
});
