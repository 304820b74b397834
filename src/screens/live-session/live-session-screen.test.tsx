import { failStatements } from '../../../test/support/expo-sqlite';
import {
    act,
    advanceTime,
    fireEvent,
    getControl,
    getDatabaseName,
    getLink,
    launchApp,
    openLatestAttempt,
    press,
    restartApp,
    screen,
    seedSkater,
    skateTechnique,
    startPlannedSession,
} from '../../../test/support/screens/app-driver';

const getLatestAttempt = () => screen.getByTestId('latest-attempt');

test('a session opens with the calibration, which finishes by itself', async () => {
    await seedSkater({ feet: ['left', 'right'] });
    await launchApp();

    await press('Start session');
    expect(screen.getByText('Stand tall and still')).toBeOnTheScreen();

    await advanceTime(3000);
    expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
});

test('a count survives a restart', async () => {
    await startPlannedSession(['waltz_jump']);
    await skateTechnique('waltz_jump');

    await restartApp();

    expect(getControl('Waltz jump done, 1/3', 'checkbox')).toBeOnTheScreen();
});

test('a session that was killed is paused on return', async () => {
    await startPlannedSession([]);

    await restartApp({ afterMs: 600_000, initialUrl: '/live' });

    expect(screen.getByText('Paused while you were away')).toBeOnTheScreen();
});

test('nothing is scored while paused', async () => {
    await startPlannedSession([]);

    await press('Pause');
    await skateTechnique('waltz_jump');

    expect(screen.queryByTestId('latest-attempt')).not.toBeOnTheScreen();
});

test('detection continues while Analysis is open', async () => {
    await startPlannedSession(['waltz_jump']);
    await skateTechnique('waltz_jump');
    await openLatestAttempt();

    await skateTechnique('waltz_jump');

    await press('Back');
    expect(screen.getByText('2/3')).toBeOnTheScreen();
});

test('reaching a target announces the item and moves to the next', async () => {
    await startPlannedSession(['waltz_jump', 'slalom']);

    await skateTechnique('waltz_jump');
    await skateTechnique('waltz_jump');
    await skateTechnique('waltz_jump');

    expect(screen.getByText('Waltz jump done')).toBeOnTheScreen();
    expect(screen.getByText('Now · 2 of 2')).toBeOnTheScreen();
});

test('the skater can pick another current item', async () => {
    await startPlannedSession(['waltz_jump', 'slalom']);

    await press(/^Now ·/);
    await press(/^Slalom/);

    expect(screen.getByText('Now · 2 of 2')).toBeOnTheScreen();
});

test('the banner of a dropped sensor clears when it is back', async () => {
    await startPlannedSession([]);

    getLink().dropSensor('left');
    await advanceTime(3000);
    expect(screen.getByText('Reconnecting to the left sensor…')).toBeOnTheScreen();

    getLink().restoreSensors();
    await advanceTime(5000);
    expect(screen.queryByText(/^Reconnecting/)).not.toBeOnTheScreen();
});

test('switching Bluetooth off is named as the cause of a drop', async () => {
    await startPlannedSession([]);

    act(() => getLink().setBluetoothStatus('poweredOff'));
    await advanceTime(3000);

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

test('a drop is announced while the session is minimized', async () => {
    await startPlannedSession([]);
    await press('Minimize');

    getLink().dropSensor('left');
    await advanceTime(3000);

    expect(screen.getByText('Reconnecting to the left sensor…')).toBeOnTheScreen();
});

test('after the check-sensors pause the session can continue with one sensor', async () => {
    await startPlannedSession([]);
    getLink().dropSensor('left');
    await advanceTime(62_000);

    await press('Continue with one sensor');
    await skateTechnique('two_foot_spin');

    expect(getLatestAttempt()).toHaveTextContent(/^1 sensor\d/);
});

test('an attempt that could not be written is saved by Retry', async () => {
    await startPlannedSession([]);
    failStatements(getDatabaseName(), (statement) => statement.startsWith('insert'));
    await skateTechnique('waltz_jump');
    expect(screen.getByText('Couldn’t save to your phone')).toBeOnTheScreen();

    failStatements(getDatabaseName(), null);
    await press('Retry');

    expect(getLatestAttempt()).toHaveTextContent(/Waltz jump/);
});

test('a failed write is announced while the session is minimized', async () => {
    await startPlannedSession([]);
    await press('Minimize');

    failStatements(getDatabaseName(), (statement) => statement.startsWith('update'));
    await advanceTime(8000);

    expect(screen.getByText('Couldn’t save to your phone')).toBeOnTheScreen();
});

test('a double tap opens one screen', async () => {
    await startPlannedSession([]);
    await press('Minimize');
    const sessionCard = getControl(/^Open session/);

    act(() => {
        fireEvent.press(sessionCard);
        fireEvent.press(sessionCard);
    });
    await advanceTime();

    await press('Minimize');
    expect(getControl(/^Open session/)).toBeOnTheScreen();
});

test('declining the end confirmation keeps the session running', async () => {
    await startPlannedSession([]);

    await press('End');
    await press('Keep skating');

    expect(getControl('Pause')).toBeOnTheScreen();
});

test('ending shows the summary of the session', async () => {
    await startPlannedSession([]);
    await skateTechnique('waltz_jump');

    await press('End');
    await press('End session');

    expect(await screen.findByLabelText('Jumps: 1')).toBeOnTheScreen();
});

describe('after a relabel', () => {
    beforeEach(async () => {
        await startPlannedSession([]);
        await skateTechnique('waltz_jump');
        await openLatestAttempt();
        await press('Relabel');
        await press('Salchow', 'radio');
        await press('Back');
    });

    test('the same movement is detected as the new technique', async () => {
        await skateTechnique('waltz_jump');

        await openLatestAttempt();
        expect(screen.getByRole('heading', { name: 'Salchow' })).toBeOnTheScreen();
        expect(screen.getByText(/% sure$/)).toBeOnTheScreen();
    });

    test('the correction still applies after a restart', async () => {
        await restartApp({ initialUrl: '/live' });
        await press('Resume');
        await advanceTime(3000);

        await skateTechnique('waltz_jump');

        await openLatestAttempt();
        expect(screen.getByRole('heading', { name: 'Salchow' })).toBeOnTheScreen();
        expect(screen.getByText(/% sure$/)).toBeOnTheScreen();
    });
});
