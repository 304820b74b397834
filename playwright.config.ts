import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './e2e/support/app-driver';
import { findChromium } from './tools/chromium';

const MINUTE_MS = 60_000;

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: true,
    // The simulated skater runs in real time, and Metro needs a core of its own.
    workers: 2,
    // A busy machine can miss a state that lasts only seconds. A retried test is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    timeout: 10 * MINUTE_MS,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        actionTimeout: MINUTE_MS,
        // The first request waits for Metro to build the bundle.
        navigationTimeout: 8 * MINUTE_MS,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'tests', testMatch: '*.spec.ts' },
        { name: 'screenshots', testMatch: 'screenshots/capture.ts', use: { deviceScaleFactor: 2 } },
    ],
    webServer: {
        command: 'npm run dev',
        url: `${PREVIEW_URL}/status`,
        reuseExistingServer: !process.env.CI,
        timeout: 2 * MINUTE_MS,
    },
});
