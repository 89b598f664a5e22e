import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { LIVE_PREVIEW_URL, PREVIEW_URL } from './test/browser/previewUrls';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

function createScreenshotProject(locale, viewport) {
  return {
    name: `screenshots-${locale}`,
    testMatch: 'screenshots.ts',
    use: { locale, viewport, deviceScaleFactor: 2 },
  };
}

function createWebServer(script, url) {
  return { command: `npm run ${script} -- --strictPort --port ${new URL(url).port}`, url };
}

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  reporter: 'list',
  // The first page load waits for Vite to bundle the dependencies.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { locale: 'en', viewport: REGULAR_PHONE } },
    createScreenshotProject('en', REGULAR_PHONE),
    createScreenshotProject('ru', SMALL_PHONE),
    createScreenshotProject('uz', SMALL_PHONE),
  ],
  webServer: [createWebServer('dev', PREVIEW_URL), createWebServer('dev:live', LIVE_PREVIEW_URL)],
});
