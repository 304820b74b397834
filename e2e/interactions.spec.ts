import { expect, type Locator, type Page } from '@playwright/test';

import { test } from './support/fixtures';

/** Gesture recognizers need a stream of moves, not one jump. */
const DRAG_STEP_COUNT = 20;

test.beforeEach(({ app }) => app.page.goto('/'));

/** Presses the center of `locator` and moves by the offset, without releasing. */
async function dragBy(page: Page, locator: Locator, offsetX: number, offsetY: number) {
    await locator.hover();
    const { x, y, width, height } = (await locator.boundingBox())!;
    await page.mouse.down();
    await page.waitForTimeout(500);
    await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {
        steps: DRAG_STEP_COUNT,
    });
    await page.waitForTimeout(500);
}

test('a demonstration video plays', async ({ app, page }) => {
    await app.completeOnboarding();

    await app.openTab('Techniques');
    await app.press(/^Slalom/);

    const getCurrentTime = () =>
        page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
    await expect.poll(getCurrentTime).toBeGreaterThan(1);
    await expect(page.getByTestId('poster')).toBeHidden();
});

test('dragging a handle reorders the plan', async ({ app, page }) => {
    await app.completeOnboarding();
    await app.addToPlan(['Slalom', 'Mohawk'], 3);
    await app.press(/ · Edit$/);

    await dragBy(page, page.getByTestId('drag-handle-slalom'), 0, 110);
    await page.mouse.up();

    await app.press('Back');
    await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Mohawk done, 0/3');
});

test('swiping a row left removes it from the plan', async ({ app, page }) => {
    await app.completeOnboarding();
    await app.addToPlan(['Slalom', 'Mohawk'], 3);
    await app.press(/ · Edit$/);

    await dragBy(page, app.getControl(/^Slalom/), -140, 0);
    await page.mouse.up();

    await expect(app.getText('Slalom removed')).toBeVisible();
});

test('scrubbing a motion trace shows the value under the finger', async ({ app, page }) => {
    await app.startPlannedSession(['Waltz jump']);
    await app.runControl('Skater', 'Play Waltz jump');
    await app.getLatestAttempt().click();

    await dragBy(page, page.getByRole('img', { name: /^Rotation rate/ }), 30, 0);

    await expect(app.getText(/^Left -?\d+ °\/s$/)).toBeVisible();
});

test('the automatic skater practices the plan after Start', async ({ app }) => {
    await app.completeOnboarding();
    await app.pairSensors();
    await app.press('Use a beginner plan');

    await app.press('Start session');

    await expect(app.getText(/^1\/\d+$/)).toBeVisible();
});
