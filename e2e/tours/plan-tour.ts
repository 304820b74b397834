import type { Tour } from './tour';

export const planTour: Tour = {
    name: 'plan',
    async run(app, capture) {
        await app.completeOnboarding();
        await capture('today-no-sensors');

        await app.press('Plan today');
        await app.waitForText('Nothing planned yet');
        await capture('editor-empty');

        await app.press('Add techniques');
        await app.press('Forward swizzles', 'checkbox');
        await app.press('Slalom', 'checkbox');
        await app.press('Backward crossovers', 'checkbox');
        await capture('editor-add-techniques');

        await app.press('Add 3 techniques');
        await capture('editor-add-target');

        await app.pressInSheet('Add to plan');
        await app.press(/^Slalom/);
        await app.getControl('Note', 'textbox').fill('Knees soft, and press down in every curve');
        await capture('editor-item');

        await app.getControl('Target attempts', 'textbox').fill('0');
        await app.waitForText('Choose between 1 and 100 attempts.');
        await capture('editor-item-invalid');

        await app.press('Close');
        await app.waitForText('Discard your changes?');
        await capture('editor-discard');

        await app.press('Keep editing');
        await app.getControl('Target attempts', 'textbox').fill('100');
        await app.pressInSheet('Save');
        await app.press('Repeat daily', 'switch');
        await capture('editor');

        await app.press(/^Backward crossovers/);
        await app.pressInSheet('Remove from plan');
        await capture('editor-undo');

        await app.press('Back');
        await app.press(/^Forward swizzles done/, 'checkbox');
        await capture('today-partly-done');

        await app.press(/^Slalom done/, 'checkbox');
        await app.waitForText('All done for today');
        await capture('today-all-done');
    },
};
