import { AccessibilityInfo, Keyboard } from 'react-native';

import { insertAttempt, planTechniques } from '../../../test/support/records';
import {
    advanceTime,
    fireEvent,
    getControl,
    launchApp,
    press,
    screen,
    seedSkater,
    typeText,
} from '../../../test/support/screens/app-driver';

beforeEach(async () => {
    const database = await seedSkater();
    await planTechniques(database, ['slalom', 'mohawk']);
    await insertAttempt(database, { techniqueId: 'slalom' });
    await launchApp('/plan');
});

async function listTodayItems() {
    await press('Back');
    return screen.getAllByRole('checkbox').map((item) => item.props.accessibilityLabel);
}

async function removeItem(name) {
    await press(name);
    await press('Remove from plan');
}

test('several techniques are added at once, in the order chosen', async () => {
    await press('Add techniques');
    await press('Edge glide', 'checkbox');
    await press('Forward swizzles', 'checkbox');
    await press('Add 2 techniques');
    await press('Add to plan');

    expect((await listTodayItems()).slice(2)).toEqual([
        'Edge glide done, 0/5',
        'Forward swizzles done, 0/5',
    ]);
});

test('a screen reader action moves an item', async () => {
    fireEvent(getControl(/^Slalom/), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime();

    expect(await listTodayItems()).toEqual(['Mohawk done, 0/3', 'Slalom done, 1/3']);
});

test('Undo restores a removed item with its position and count', async () => {
    await removeItem(/^Slalom/);

    await press('Undo');

    expect(await listTodayItems()).toEqual(['Slalom done, 1/3', 'Mohawk done, 0/3']);
});

test('Undo restores every item of a quick series of removals', async () => {
    await removeItem(/^Slalom/);
    await removeItem(/^Mohawk/);

    await press('Undo');

    expect(await listTodayItems()).toEqual(['Slalom done, 1/3', 'Mohawk done, 0/3']);
});

test('Undo leaves a removal whose toast has closed', async () => {
    await removeItem(/^Slalom/);
    await advanceTime(8000);
    await removeItem(/^Mohawk/);

    await press('Undo');

    expect(await listTodayItems()).toEqual(['Mohawk done, 0/3']);
});

test('a saved note shows on Today', async () => {
    await press(/^Mohawk/);

    await typeText('Note', '  Heel to instep ');
    await press('Save');

    await press('Back');
    expect(screen.getByText('Heel to instep')).toBeOnTheScreen();
});

test.each(['0', '101', '2.5', 'ten', ''])(
    'a target of "%s" is refused at the field',
    async (text) => {
        await press(/^Mohawk/);

        await typeText('Target attempts', text);
        await press('Save');

        expect(screen.getByText('Choose between 1 and 100 attempts.')).toBeOnTheScreen();
    },
);

test('a note of 201 characters is refused and kept', async () => {
    await press(/^Mohawk/);

    await typeText('Note', 'é'.repeat(201));
    await press('Save');

    expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('é'.repeat(201));
});

test('closing the sheet asks before it discards a typed note', async () => {
    await press(/^Mohawk/);
    await typeText('Note', 'Heel to instep');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Heel to instep');
});

test('the discard question hides the keyboard, which would cover it', async () => {
    await press(/^Mohawk/);
    await typeText('Note', 'Heel to instep');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await press('Close');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a removal is announced to screen readers', async () => {
    await removeItem(/^Slalom/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Slalom removed');
});
