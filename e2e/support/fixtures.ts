import { test as baseTest, expect } from '@playwright/test';

import { AppDriver, PREVIEW_URL } from './app-driver';

interface Fixtures {
    app: AppDriver;
    /** Console errors that a test provokes on purpose. */
    expectedErrorPattern: RegExp | null;
}

function isForeignUrl(url: string): boolean {
    const { protocol, host } = new URL(url);
    return /^(http|ws)s?:$/.test(protocol) && host !== new URL(PREVIEW_URL).host;
}

/** Every test fails on a console error, and on a request beyond the preview's own server. */
export const test = baseTest.extend<Fixtures>({
    expectedErrorPattern: [null, { option: true }],
    app: async ({ page, expectedErrorPattern }, runTest) => {
        const errors: string[] = [];
        const requestedUrls: string[] = [];
        page.on('pageerror', (error) => errors.push(error.message));
        page.on('console', (message) => {
            if (message.type() === 'error') {
                errors.push(message.text());
            }
        });
        page.context().on('request', (request) => requestedUrls.push(request.url()));
        page.on('websocket', (socket) => requestedUrls.push(socket.url()));
        // Saving a source file would otherwise reload the app in the middle of a test.
        await page.routeWebSocket(`${PREVIEW_URL.replace('http', 'ws')}/hot`, () => undefined);

        await runTest(new AppDriver(page));

        expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
        expect(requestedUrls.filter(isForeignUrl)).toEqual([]);
    },
});
