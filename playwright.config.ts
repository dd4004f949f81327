import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { buildLoopbackUrl } from './dev/stack/network';
import { BROWSER_TEST_PORTS } from './dev/stack/ports';

/** The headless shell comes first because it opens a page with less work than the full browser. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Long enough for a first build of the server and a first export of the preview on two cores. */
const START_TIMEOUT_MS = 600_000;

/** Returns undefined when there is no system Chromium, which makes Playwright use its own. */
function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  return process.env.CHROMIUM_PATH || candidates.find((path) => existsSync(path));
}

const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl || buildLoopbackUrl(BROWSER_TEST_PORTS.preview);

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  // The default of half the cores would leave one worker on a two-core machine.
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    // Recording slows every test, and CI keeps no files.
    trace: process.env.CI ? 'off' : 'retain-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-software-rasterizer',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'tools/screenshots', testMatch: '*.spec.ts' },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'node --import tsx dev/stack/servePreview.ts',
        url: baseURL,
        timeout: START_TIMEOUT_MS,
        // SIGTERM lets the script drop its database.
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
});
