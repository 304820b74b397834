import { DAY_MS, insertAttempt, NOW_MS, planTechniques } from '../support/records';
import {
    advanceTime,
    getControl,
    getLink,
    launchApp,
    openLatestAttempt,
    press,
    replayFile,
    restartApp,
    screen,
    seedSkater,
    startPlannedSession,
    typeText,
} from '../support/screens/app-driver';

const EMPTY_PLAN_TEXT = 'No practice planned today. Add techniques.';

test('1. onboarding as left-handed shows Left in Settings and an empty plan', async () => {
    await launchApp();

    await press('Continue');
    await press(/^Left/, 'radio');
    await press('Continue');
    await press('Pair later');

    expect(screen.getByText(EMPTY_PLAN_TEXT)).toBeOnTheScreen();
    await press('Settings', 'tab');
    expect(getControl('Handedness, Left')).toBeOnTheScreen();
});

test('2. a denied Bluetooth permission shows an explanation and a settings button', async () => {
    await seedSkater();
    getLink().setBluetoothStatus('permissionDenied');
    await launchApp('/sensors');

    await press('Search for sensors');

    expect(screen.getByText(/can’t reach your sensors without it/)).toBeOnTheScreen();
    expect(getControl('Open settings')).toBeOnTheScreen();
});

test('3. a sensor assigned to the right foot shows as connected with its battery', async () => {
    await seedSkater();
    await launchApp();
    await press(/^Right skate,/);
    await press('Search for sensors');
    await advanceTime(2000);

    await press('Connect Skate sensor 4F2A');
    await advanceTime(2000);
    await press('Right skate', 'radio');
    await press('Assign');
    await press('Skip');
    await press('Back');

    expect(getControl('Right skate, connected, battery 86%')).toBeOnTheScreen();
});

test('4. a technique added with a target of 3 shows 0/3', async () => {
    await seedSkater();
    await launchApp();

    await press('Add to plan');
    await press('Slalom', 'checkbox');
    await press('Add 1 technique');
    await typeText('Target attempts', '3');
    await press('Add to plan');

    expect(screen.getByText('0/3')).toBeOnTheScreen();
});

test('5. a replayed technique appears with a score and feedback, and counts 1/3', async () => {
    await startPlannedSession(['waltz_jump']);

    await replayFile('waltz-jump');

    expect(screen.getByTestId('latest-attempt')).toHaveTextContent(
        /^\d{1,3}Waltz jump · 0\.\d\d s in the air[A-Z].+\.$/,
    );
    await press('Minimize');
    expect(getControl('Waltz jump done, 1/3', 'checkbox')).toBeOnTheScreen();
});

test('6. relabeling an attempt moves its count to the other planned technique', async () => {
    await startPlannedSession(['waltz_jump', 'salchow']);
    await replayFile('waltz-jump');
    await openLatestAttempt();

    await press('Relabel');
    await press('Salchow', 'radio');
    await press('Back');
    await press('Minimize');

    expect(getControl('Waltz jump done, 0/3', 'checkbox')).toBeOnTheScreen();
    expect(getControl('Salchow done, 1/3', 'checkbox')).toBeOnTheScreen();
});

test('7. a sided technique is mirrored for a left-handed skater', async () => {
    await seedSkater({ handedness: 'left' });

    await launchApp('/techniques/waltz_jump');

    expect(screen.getByTestId('demonstration')).toHaveStyle({ transform: [{ scaleX: -1 }] });
    expect(screen.getByText('Mirrored for you')).toBeOnTheScreen();
});

test('8. 61 s without frames pauses the session with a check-sensors message', async () => {
    await startPlannedSession([]);

    getLink().goSilent(61_000);
    await advanceTime(61_000);

    expect(screen.getByText('Check your sensors')).toBeOnTheScreen();
    expect(getControl('Reconnect')).toBeOnTheScreen();
});

test('9. a new day lists both template items at 0', async () => {
    const database = await seedSkater();
    await planTechniques(database, ['slalom', 'waltz_jump']);
    await insertAttempt(database, { techniqueId: 'slalom' });
    await launchApp('/plan');
    await press('Repeat daily', 'switch');

    await restartApp({ afterMs: DAY_MS });

    expect(getControl('Slalom done, 0/3', 'checkbox')).toBeOnTheScreen();
    expect(getControl('Waltz jump done, 0/3', 'checkbox')).toBeOnTheScreen();
});

test('10. a low-confidence segment shows as Unrecognized and changes no count', async () => {
    await startPlannedSession(['two_foot_spin', 'upright_spin', 'three_turn']);

    await replayFile('unknown-movement');

    expect(screen.getByTestId('latest-attempt')).toHaveTextContent(/Unrecognized/);
    await press('Minimize');
    expect(screen.getAllByText('0/3')).toHaveLength(3);
});

test('11. the 30-day trend has one point per skated day, at its average score', async () => {
    const database = await seedSkater();
    const attempts = [
        { daysAgo: 30, score: 10 },
        { daysAgo: 7, score: 50 },
        { daysAgo: 7, score: 60 },
        { daysAgo: 3, score: 64 },
        { daysAgo: 0, score: 70 },
        { daysAgo: 0, score: 90 },
    ];
    for (const { daysAgo, score } of attempts) {
        await insertAttempt(database, { score, startedAtMs: NOW_MS - daysAgo * DAY_MS });
    }

    await launchApp('/progress');

    expect(
        screen.getByLabelText('Average score by day. 10 Jun: 55, 14 Jun: 64, Today: 80'),
    ).toBeOnTheScreen();
});

test('12. deleting all data empties Today and Progress and keeps the catalog', async () => {
    const database = await seedSkater();
    await planTechniques(database, ['waltz_jump']);
    await insertAttempt(database);
    await launchApp('/settings');

    await press('Delete all data');
    await press('Delete everything');

    expect(screen.getByText(EMPTY_PLAN_TEXT)).toBeOnTheScreen();
    await press('Progress', 'tab');
    expect(screen.getByText('Skate a session to see trends.')).toBeOnTheScreen();
    await press('Techniques', 'tab');
    expect(screen.getByText('Forward swizzles')).toBeOnTheScreen();
});
