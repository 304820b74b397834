import type { Tour } from './tour';

export const onboardingTour: Tour = {
    name: 'onboarding',
    async run(app, capture) {
        await app.waitForText('Welcome to Edgewise');
        await capture('onboarding-profile');

        const nickname = app.getControl('Nickname (optional)', 'textbox');
        await nickname.fill('A nickname that goes on for far too long');
        await app.waitForText('Use 30 characters or fewer.');
        await capture('onboarding-profile-invalid');

        await nickname.fill('Zoë');
        await app.press('Continue');
        await app.press(/^Left/, 'radio');
        await capture('onboarding-handedness');

        await app.press('Continue');
        await app.waitForText('Find your sensors');
        await capture('onboarding-pairing');

        await app.press('Search for sensors');
        await app.pairSensor('left');
        await capture('onboarding-pairing-one-sensor');

        await app.press('Finish');
        await app.waitForText('No practice planned today. Add techniques.');
        await capture('today-empty');

        await app.openTab('Techniques');
        await app.press(/^Slalom/);
        await app.waitForText('Key cues');
        await capture('technique-never-skated');

        await app.press('Back');
        await app.getControl('Search techniques', 'textbox').fill('quadruple');
        await app.waitForText('No technique found');
        await capture('techniques-no-results');

        await app.getControl('Search techniques', 'textbox').fill('salcow');
        await capture('techniques-search');

        await app.press(/^Salchow/);
        await app.waitForText('Mirrored for you');
        await capture('technique-mirrored');

        await app.press('Add to today');
        await capture('technique-add-to-today');
    },
};
