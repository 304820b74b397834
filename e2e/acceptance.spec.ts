import { expect } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';

const EMPTY_PLAN_TEXT = 'No practice planned today. Add techniques.';
const MIRRORED_TRANSFORM = 'matrix(-1, 0, 0, 1, 0, 0)';

test.beforeEach(({ app }) => app.page.goto('/'));

async function expectCount(app: AppDriver, techniqueName: string, count: string) {
    await expect(app.getControl(`${techniqueName} done, ${count}`, 'checkbox')).toBeVisible();
}

test('1. onboarding as left-handed shows Left in Settings and an empty plan', async ({ app }) => {
    await app.completeOnboarding('Left');

    await expect(app.getText(EMPTY_PLAN_TEXT)).toBeVisible();
    await app.openTab('Settings');
    await expect(app.getControl('Handedness, Left')).toBeVisible();
});

test('2. a denied permission shows an explanation and a settings button', async ({ app }) => {
    await app.completeOnboarding();
    await app.runControl('Radio', 'Refuse permission');

    await app.openSensors();

    await expect(app.getText(/can’t reach your sensors without it/)).toBeVisible();
    await expect(app.getControl('Open settings')).toBeVisible();
});

test('3. a sensor assigned to the right foot shows as connected with battery', async ({ app }) => {
    await app.completeOnboarding();

    await app.pairSensors(['right']);

    await expect(app.getControl('Right skate, connected, battery 81%')).toBeVisible();
});

test('4. a technique added with a target of 3 shows 0/3', async ({ app }) => {
    await app.completeOnboarding();

    await app.addToPlan(['Slalom'], 3);

    await expect(app.getText('0/3')).toBeVisible();
});

test('5. a replayed technique appears with score and feedback, and counts', async ({ app }) => {
    await app.startPlannedSession(['Waltz jump']);

    await app.replayFile('dev/recordings/waltz-jump.csv');

    await expect(app.getLatestAttempt()).toHaveText(
        /^\d{1,3}Waltz jump · 0\.\d\d s in the air[A-Z].+\.$/,
    );
    await app.press('Minimize');
    await expectCount(app, 'Waltz jump', '1/3');
    await app.page.reload();
    await expectCount(app, 'Waltz jump', '1/3');
});

test('6. relabeling moves the count to the other planned technique', async ({ app }) => {
    await app.startPlannedSession(['Waltz jump', 'Salchow']);
    await app.replayFile('dev/recordings/waltz-jump.csv');
    await app.getLatestAttempt().click();

    await app.press('Relabel');
    await app.pressInSheet('Salchow', 'radio');
    await app.press('Back');
    await app.press('Minimize');

    await expectCount(app, 'Waltz jump', '0/3');
    await expectCount(app, 'Salchow', '1/3');
});

test('7. a sided technique is mirrored for a left-handed skater', async ({ app, page }) => {
    await app.completeOnboarding('Left');

    await page.goto('/techniques/waltz_jump');

    await expect(page.getByTestId('demonstration')).toHaveCSS('transform', MIRRORED_TRANSFORM);
    await expect(app.getText('Mirrored for you')).toBeVisible();
});

test('8. 61 s without frames pauses the session with a check-sensors message', async ({ app }) => {
    await app.startPlannedSession(['Slalom']);

    await app.runControl('Radio', 'Go silent for 61 s');

    await expect(app.getText('Check your sensors')).toBeVisible({ timeout: 90_000 });
    await expect(app.getControl('Reconnect')).toBeVisible();
});

test('9. a new day lists both template items at 0', async ({ app }) => {
    await app.completeOnboarding();
    await app.addToPlan(['Slalom', 'Waltz jump'], 3);
    await app.press(/^Slalom done/, 'checkbox');
    await app.press(/ · Edit$/);
    await app.press('Repeat daily', 'switch');
    await expect(app.getControl('Repeat daily', 'switch')).toBeChecked();
    await app.press('Back');

    await app.restart('Restart tomorrow');

    await expect(app.getText('0 of 6 · Edit')).toBeVisible();
    await expectCount(app, 'Slalom', '0/3');
    await expectCount(app, 'Waltz jump', '0/3');
});

test('10. a low-confidence segment is Unrecognized and changes no count', async ({ app }) => {
    await app.startPlannedSession(['Two-foot spin', 'Three-turn']);

    await app.replayFile('dev/recordings/unknown-movement.csv');

    await expect(app.getLatestAttempt()).toContainText('Unrecognized');
    await app.press('Minimize');
    await expect(app.getText('0 of 6 · Edit')).toBeVisible();
});

test('11. the 30-day trend has one point per day, at its average score', async ({ app, page }) => {
    async function skateWaltzJump(count: number) {
        await app.runControl('Skater', 'Play Waltz jump');
        await app.waitForText(`${count}/3`);
        return readLatestScore();
    }
    async function readLatestScore() {
        return Number(await app.getLatestAttempt().getByText(/^\d+$/).last().textContent());
    }

    await app.startPlannedSession(['Waltz jump']);
    const firstScore = await skateWaltzJump(1);
    await app.replayFile('dev/recordings/waltz-jump.csv');
    await app.waitForText('2/3');
    const firstDayAverage = Math.round((firstScore + (await readLatestScore())) / 2);
    await app.endSession();
    await app.restart('Restart tomorrow');
    await app.addToPlan(['Waltz jump'], 3);
    await app.startSession();
    const secondDayAverage = await skateWaltzJump(1);
    await app.endSession();

    await app.openTab('Progress');

    const chart = page.getByRole('img', { name: /^Average score by day/ });
    await expect(chart).toHaveAccessibleName(
        `Average score by day. Yesterday: ${firstDayAverage}, Today: ${secondDayAverage}`,
    );
    await expect(chart.locator('circle')).toHaveCount(2);
});

test('12. deleting all data empties Today and Progress, not the catalog', async ({ app }) => {
    await app.startPlannedSession(['Waltz jump']);
    await app.runControl('Skater', 'Play Waltz jump');
    await app.waitForText('1/3');
    await app.press('Minimize');
    await app.openTab('Settings');

    await app.press('Delete all data');
    await app.pressInSheet('Delete everything');

    await expect(app.getText(EMPTY_PLAN_TEXT)).toBeVisible();
    await app.openTab('Progress');
    await expect(app.getText('Skate a session to see trends.')).toBeVisible();
    await app.openTab('Techniques');
    await expect(app.getText('Forward swizzles')).toBeVisible();
});
