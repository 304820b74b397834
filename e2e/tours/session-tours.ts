import { scrollTo, type Tour } from './tour';

export const sessionTour: Tour = {
    name: 'session',
    async run(app, capture) {
        await app.prepareSession();
        await app.addToPlan(['Waltz jump', 'Three-turn'], 1);
        await app.startSession();
        await capture('live-waiting');

        await app.runControl('Skater', 'Play Waltz jump');
        await app.waitForText('Waltz jump done');
        await capture('live-item-completed');

        await app.runControl('Skater', 'Play unknown movement');
        await app.waitForText('Unrecognized');
        await capture('live-unrecognized');

        await app.getLatestAttempt().click();
        await app.waitForText('Choose the technique');
        await capture('analysis-unrecognized');

        await app.press('Back');
        await app.press(/^Now ·/);
        await capture('live-options');

        await app.pressInSheet('Close');
        await app.runControl('Skater', 'Play Three-turn');
        await app.waitForText('Today’s plan is complete');
        await capture('live-list-completed');

        await app.getLatestAttempt().click();
        await app.press('Compare');
        await app.waitForText('Nothing to compare with yet');
        await capture('compare-empty');

        await app.press('Back');
        await app.press('Back');
        await app.press('Pause');
        await capture('live-paused');

        await app.press('Resume');
        await app.press('Minimize');
        await capture('today-running-session');

        await app.press(/^Open session/);
        await app.press('End');
        await capture('live-end');

        await app.pressInSheet('End session');
        await app.waitForText('Session summary');
        await capture('summary');

        await scrollTo(app, 'Techniques');
        await capture('summary-scrolled');
    },
};

export const interruptionsTour: Tour = {
    name: 'interruptions',
    async run(app, capture) {
        await app.prepareSession();
        await app.press('Start session');
        await app.press('End');
        await app.pressInSheet('End session');
        await app.waitForText('No attempts this time');
        await capture('summary-empty');

        await app.press('Done');
        // Calibration needs stillness, so a long movement holds its state on screen.
        await app.runControl('Skater', 'Play Forward crossovers');
        await app.press('Start session');
        await app.waitForText('Stand tall and still');
        await capture('live-calibrating');

        await app.runControl('Radio', 'Drop left sensor');
        await app.waitForText('Reconnecting to the left sensor…');
        await capture('live-reconnecting');

        await app.waitForText('Check your sensors', 90_000);
        await capture('live-check-sensors');

        await app.press('Continue with one sensor');
        await app.runControl('Skater', 'Play Two-foot spin');
        await app.waitForText(/^Two-foot spin · /);
        await capture('live-one-sensor');

        await app.getLatestAttempt().click();
        await app.waitForText('n/a');
        await capture('analysis-one-sensor');

        await app.press('Back');
        await app.runControl('Radio', 'Restore sensors');
        await app.page.reload();
        await app.waitForText('Paused while you were away');
        await capture('live-interrupted');

        await app.runControl('Radio', 'Bluetooth off');
        await app.waitForText('Bluetooth is off');
        await capture('live-bluetooth-off');

        await app.runControl('Radio', 'Bluetooth on');
        await app.waitForText('Left 86% · Right 81%');
        await app.press('Resume');
        await app.toggleControl('Time and data', 'Full disk');
        await app.runControl('Skater', 'Play Waltz jump');
        await app.waitForText('Couldn’t save to your phone');
        await capture('live-save-failed');
    },
};
