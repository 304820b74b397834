import {
    act,
    advanceTime,
    getControl,
    getLink,
    launchApp,
    press,
    screen,
    seedSkater,
    typeText,
} from '../../../test/support/screens/app-driver';
import { createToeLiftRows } from '../../../dev/skater/movements';

async function openSensors(feet = ['left', 'right']) {
    await seedSkater({ feet });
    await launchApp('/sensors');
    await advanceTime(2000);
}

async function checkLeftSensorByLifting(foot) {
    await press(/^Left skate/);
    await press('Check with a toe lift');
    void getLink().play(createToeLiftRows(foot));
    await advanceTime(10_000);
}

test.each([
    ['poweredOff', 'Bluetooth is off'],
    ['permissionDenied', 'Bluetooth permission needed'],
    ['locationOff', 'Location is off'],
    ['unsupported', 'This phone can’t use sensors'],
])('the status %s has its own explanation', async (status, expectedTitle) => {
    await openSensors();

    act(() => getLink().setBluetoothStatus(status));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a paired sensor shows its battery and firmware', async () => {
    await openSensors();

    expect(getControl(/^Left skate/)).toHaveTextContent(/86%ConnectedFirmware 1\.4\.2/);
});

test('a search that finds nothing says what to check', async () => {
    getLink().setFaults({ isAdvertising: false });
    await openSensors(['left']);

    await advanceTime(10_000);

    expect(screen.getByText('No sensors found')).toBeOnTheScreen();
});

test('a failed connection offers Retry', async () => {
    await openSensors(['left']);
    getLink().setFaults({ refusesConnections: true });

    await press('Connect Skate sensor 91C7');
    await advanceTime(3000);

    expect(getControl('Retry')).toBeOnTheScreen();
});

test('lifting the assigned toe confirms the sensor', async () => {
    await openSensors();

    await checkLeftSensorByLifting('left');

    expect(screen.getByText('Sensor confirmed')).toBeOnTheScreen();
});

test('a lift on the other sensor offers to swap feet', async () => {
    await openSensors();
    await checkLeftSensorByLifting('right');

    await press('Swap feet');

    expect(getControl('Left skate')).toHaveTextContent(/Skate sensor 91C7/);
});

test('a sensor can be renamed', async () => {
    await openSensors();
    await press(/^Left skate/);

    await press('Rename');
    await typeText('Sensor name', 'Blue strap');
    await press('Save');

    expect(getControl('Left skate')).toHaveTextContent(/Blue strap/);
});

test('a forgotten sensor is offered for pairing again', async () => {
    await openSensors();
    await press(/^Left skate/);

    await press('Forget');
    await press('Forget sensor');
    await advanceTime(2000);

    expect(getControl('Connect Skate sensor 4F2A')).toBeOnTheScreen();
});

test('opening Sensors connects a paired sensor that was switched on late', async () => {
    getLink().dropSensor('left');
    await seedSkater({ feet: ['left'] });
    await launchApp();
    await advanceTime(61_000);
    getLink().restoreSensors();

    await press('Connect a sensor to start');
    await advanceTime(2000);

    expect(getControl(/^Left skate/)).toHaveTextContent(/86%Connected/);
});
