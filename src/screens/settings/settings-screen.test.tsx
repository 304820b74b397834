import {
    getControl,
    launchApp,
    press,
    restartApp,
    screen,
    seedSkater,
    typeText,
} from '../../../test/support/screens/app-driver';

beforeEach(async () => {
    await seedSkater({ feet: ['left'] });
    await launchApp('/settings');
});

async function deleteAllData() {
    await press('Delete all data');
    await press('Delete everything');
}

test('a new nickname shows on Today at once', async () => {
    await press(/^Nickname,/);
    await typeText('Nickname', ' Zoë ');
    await press('Save');

    await press('Today', 'tab');

    expect(screen.getByText('Hi, Zoë')).toBeOnTheScreen();
});

test('a new level changes the starter plan at once', async () => {
    await press(/^Skill level,/);
    await press(/^Advanced/, 'radio');

    await press('Today', 'tab');

    expect(getControl('Use an advanced plan')).toBeOnTheScreen();
});

test('a new theme is applied at once', async () => {
    const setTheme = jest.spyOn(require('react-native-unistyles').UnistylesRuntime, 'setTheme');

    await press(/^Theme,/);
    await press('Light', 'radio');

    expect(setTheme).toHaveBeenLastCalledWith('light');
});

test('the sound setting survives a restart', async () => {
    await press('Sound', 'switch');

    await restartApp({ initialUrl: '/settings' });

    expect(getControl('Sound', 'switch')).not.toBeChecked();
});

test('canceling the confirmation deletes nothing', async () => {
    await press('Delete all data');

    await press('Cancel');

    expect(getControl('Sensors, 1 paired')).toBeOnTheScreen();
});

test('after deleting all data, Today has no sensor and asks for a profile', async () => {
    await deleteAllData();

    expect(getControl('Left skate, Not paired')).toBeOnTheScreen();
    expect(screen.getByText('Set up your profile')).toBeOnTheScreen();
});

test('after deleting all data, the next launch shows onboarding', async () => {
    await deleteAllData();

    await restartApp();

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});
