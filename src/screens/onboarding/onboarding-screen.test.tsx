import { insertAttempt } from '../../../test/support/records';
import {
    getControl,
    getLink,
    launchApp,
    press,
    restartApp,
    screen,
    seedSkater,
    typeText,
} from '../../../test/support/screens/app-driver';

const NICKNAME_LABEL = 'Nickname (optional)';

async function reachPairingStep() {
    await press('Continue');
    await press(/^Left/, 'radio');
    await press('Continue');
}

test('handedness has to be chosen before continuing', async () => {
    await launchApp();

    await press('Continue');

    expect(getControl('Continue')).toBeDisabled();
});

test('a restart resumes at the same step', async () => {
    await launchApp();
    await reachPairingStep();

    await restartApp();

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

test('going back shows the earlier answers', async () => {
    await launchApp();
    await typeText(NICKNAME_LABEL, 'Zoë');
    await reachPairingStep();

    await press('Back');
    expect(getControl(/^Left/, 'radio')).toBeChecked();
    await press('Back');
    expect(screen.getByLabelText(NICKNAME_LABEL)).toHaveDisplayValue('Zoë');
});

test('a nickname of 31 characters is refused at the field and kept', async () => {
    await launchApp();

    await typeText(NICKNAME_LABEL, 'x'.repeat(31));
    await press('Continue');

    expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText(NICKNAME_LABEL)).toHaveDisplayValue('x'.repeat(31));
});

test('a nickname of 30 emoji sequences is accepted', async () => {
    await launchApp();

    await typeText(NICKNAME_LABEL, '👩‍👩‍👧'.repeat(30));
    await press('Continue');

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('Pair later never requests Bluetooth access', async () => {
    const requestAccess = jest.spyOn(getLink(), 'requestAccess');
    await launchApp();
    await reachPairingStep();

    await press('Pair later');

    expect(getControl('Today', 'tab')).toBeSelected();
    expect(requestAccess).not.toHaveBeenCalled();
});

test('a finished onboarding does not return at the next launch', async () => {
    await launchApp();
    await reachPairingStep();
    await press('Pair later');

    await restartApp();

    expect(getControl('Today', 'tab')).toBeSelected();
});

test('replaying onboarding keeps the attempts', async () => {
    await insertAttempt(await seedSkater(), { score: 77 });
    await launchApp('/settings');

    await press('Replay onboarding');
    await reachPairingStep();
    await press('Pair later');

    await press('Progress', 'tab');
    expect(screen.getByLabelText('Average score by day. Today: 77')).toBeOnTheScreen();
});
