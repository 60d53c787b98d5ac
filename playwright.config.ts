import fs from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { BUNDLE_URL, PREVIEW_URL } from './dev/address';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const SCREEN_HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 390: 844, 430: 932 };

const findChromium = (): string => {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
  }
  return executablePath;
};

const width = Number(process.env.SCREEN_WIDTH ?? 390);

export default defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width, height: SCREEN_HEIGHTS_BY_WIDTH[width] ?? 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'node dev/serve.js',
    url: BUNDLE_URL,
    reuseExistingServer: !process.env.CI,
    stdout: 'pipe',
    timeout: 900_000,
  },
});
