import { DAY_MS, insertAttempt, insertSession, NOW_MS } from '../../../test/support/records';
import {
    getControl,
    launchApp,
    press,
    screen,
    seedSkater,
} from '../../../test/support/screens/app-driver';

async function seedAttempts(attempts) {
    const database = await seedSkater();
    for (const { daysAgo = 0, ...overrides } of attempts) {
        await insertAttempt(database, { startedAtMs: NOW_MS - daysAgo * DAY_MS, ...overrides });
    }
}

test.each([
    ['7 days', 1],
    ['30 days', 2],
    ['90 days', 3],
])('%s counts only the attempts in that period', async (period, expectedCount) => {
    await seedAttempts([{ daysAgo: 6 }, { daysAgo: 7 }, { daysAgo: 89 }, { daysAgo: 90 }]);
    await launchApp('/progress');

    await press(period, 'radio');

    expect(screen.getByLabelText(`Attempts: ${expectedCount}`)).toBeOnTheScreen();
});

test('a row brings its technique to the chart', async () => {
    await seedAttempts([{}, {}, { techniqueId: 'slalom', score: 44 }]);
    await launchApp('/progress');

    await press(/^Slalom/);

    expect(screen.getByLabelText('Average score by day. Today: 44')).toBeOnTheScreen();
});

test('both directions are listed where both were skated', async () => {
    await seedAttempts([{ direction: 'clockwise' }, { direction: 'counterclockwise' }]);

    await launchApp('/progress');

    expect(screen.getByText('Clockwise')).toBeOnTheScreen();
    expect(screen.getByText('Counter-clockwise')).toBeOnTheScreen();
});

test('the calendar marks the skated days of an earlier month', async () => {
    await seedAttempts([{ daysAgo: 17 }]);
    await launchApp('/history');

    await press('Previous month');

    expect(getControl('Sunday 31 May, skated')).toBeOnTheScreen();
});

test('deleting a session removes it from History', async () => {
    await seedAttempts([{}]);
    await launchApp('/history');
    await press(/1 attempt/);

    await press('Delete session');
    await press('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('a summary names the weakest subscore as the next thing to work on', async () => {
    await seedAttempts([{ techniqueId: 'slalom', score: 60, rhythm: 21 }]);
    await launchApp('/history');

    await press(/1 attempt/);

    expect(getControl('Work on next: Slalom')).toHaveTextContent(/rhythm.*21/);
});

test('the summary of a session without attempts says so', async () => {
    const { id } = await insertSession(await seedSkater());

    await launchApp(`/sessions/${id}`);

    expect(screen.getByText('No attempts this time')).toBeOnTheScreen();
});

test('a summary leads to Progress', async () => {
    const { id } = await insertSession(await seedSkater());
    await launchApp(`/sessions/${id}`);

    await press('See progress');

    expect(getControl('Progress', 'tab')).toBeSelected();
});
