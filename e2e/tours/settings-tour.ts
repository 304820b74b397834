import { scrollTo, type Tour } from './tour';

export const settingsTour: Tour = {
    name: 'settings',
    async run(app, capture) {
        await app.completeOnboarding();
        await app.press(/^Monday/);
        await app.waitForText('No sessions on this day');
        await capture('day-empty');

        await app.press('Back');
        await app.openTab('Progress');
        await app.waitForText('Skate a session to see trends.');
        await capture('progress-empty');

        await app.press('History');
        await capture('history-empty');

        await app.press('Favorites', 'radio');
        await capture('history-favorites-empty');

        await app.press('Back');
        await app.openTab('Settings');
        await app.press(/^Nickname,/);
        await app.getControl('Nickname', 'textbox').fill('The Magnificent Edge Wanderer');
        await capture('settings-nickname');

        await app.pressInSheet('Save');
        await capture('settings');

        await app.press(/^Spin direction,/);
        await capture('settings-choice');

        await app.pressInSheet('Close');
        await scrollTo(app, 'Display');
        await capture('settings-scrolled');

        await app.press('Privacy');
        await capture('settings-privacy');

        await app.pressInSheet('Close');
        await app.press('Delete all data');
        await capture('settings-delete-all');

        await app.pressInSheet('Delete everything');
        await app.waitForText('Set up your profile');
        // Deleting all data also reset the theme.
        await app.openTab('Settings');
        await app.chooseSetting('Theme', 'Match phone');
        await app.openTab('Today');
        await capture('today-after-delete-all');
    },
};
