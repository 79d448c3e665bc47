import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const STATIC_SERVER_URL = 'http://localhost:4173';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser'];
const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 412, height: 915 };

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

const screenshotProjects = [SMALL_PHONE, LARGE_PHONE].flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${viewport.width}-${colorScheme}`,
    testDir: 'test/e2e/screenshots',
    testMatch: '*.screenshots.ts',
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // PREVIEW_URL points the tests at a running `npm run dev` instead of the static build.
    baseURL: process.env.PREVIEW_URL ?? STATIC_SERVER_URL,
    actionTimeout: 30_000,
    viewport: LARGE_PHONE,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: 'node test/e2e/servePreview.mjs', url: STATIC_SERVER_URL },
  projects: [{ name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' }, ...screenshotProjects],
});
