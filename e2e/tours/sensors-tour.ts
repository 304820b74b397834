import type { Tour } from './tour';

const BLOCKED_STATES = [
    {
        control: 'Refuse permission',
        title: 'Bluetooth permission needed',
        name: 'permission-denied',
    },
    { control: 'Bluetooth off', title: 'Bluetooth is off', name: 'bluetooth-off' },
    { control: 'Location off', title: 'Location is off', name: 'location-off' },
    { control: 'No Bluetooth', title: 'This phone can’t use sensors', name: 'unsupported' },
];

export const sensorsTour: Tour = {
    name: 'sensors',
    async run(app, capture) {
        await app.completeOnboarding();
        await app.toggleControl('Radio', 'Advertise sensors');
        await app.press(/^Left skate,/);
        await capture('sensors-before-access');

        await app.press('Search for sensors');
        await capture('sensors-searching');

        await app.waitForText('No sensors found');
        await capture('sensors-none-found');

        for (const { control, title, name } of BLOCKED_STATES) {
            await app.runControl('Radio', control);
            await app.waitForText(title);
            await capture(`sensors-${name}`);
        }

        await app.runControl('Radio', 'Bluetooth on');
        await app.toggleControl('Radio', 'Advertise sensors');
        await app.toggleControl('Radio', 'Refuse connections');
        await capture('sensors-nearby');

        await app.press('Connect Skate sensor 4F2A');
        await app.waitForText('Couldn’t connect');
        await capture('sensors-failed');

        await app.pressInSheet('Cancel');
        await app.toggleControl('Radio', 'Refuse connections');
        await app.press('Connect Skate sensor 4F2A');
        await app.waitForText('Which skate is it on?');
        await capture('sensors-assign');

        await app.press('Assign');
        await app.waitForText('Lift your left toe');
        await capture('sensors-toe-lift');

        await app.waitForText('Sensor confirmed');
        await capture('sensors-toe-lift-confirmed');

        await app.pressInSheet('Done');
        await capture('sensors-one-paired');

        await app.pairSensor('right');
        await app.toggleControl('Radio', 'Drain batteries');
        await app.waitForText('The left sensor’s battery is low');
        await capture('sensors-low-battery');

        await app.press(/^Left skate Skate sensor/);
        await capture('sensors-menu');

        await app.press('Rename');
        await capture('sensors-rename');

        await app.getControl('Sensor name', 'textbox').fill('Blue strap');
        await app.pressInSheet('Save');
        await app.press(/^Left skate Blue strap/);
        await app.press('Forget');
        await capture('sensors-forget');

        await app.pressInSheet('Cancel');
        await app.press(/^How to wear them/);
        await capture('sensors-how-to-wear');

        await app.pressInSheet('Close');
        await app.runControl('Radio', 'Drop left sensor');
        await app.restart('Restart now');
        await app.waitForText('Connecting…');
        await capture('sensors-connecting');
    },
};
