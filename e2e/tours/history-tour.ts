import { expect } from '@playwright/test';

import { scrollTo, type Tour } from './tour';

export const historyTour: Tour = {
    name: 'history',
    async run(app, capture) {
        await app.completeOnboarding();
        await app.loadDemoHistory();
        await app.pairSensors();
        await app.addToPlan(['Waltz jump', 'Forward crossovers', 'Three-turn', 'Two-foot spin'], 3);
        await app.press('Start session');
        await app.waitForText('Now · 2 of 4', 120_000);
        await app.waitForText(/^Forward crossovers · /, 60_000);
        await capture('live');

        await app.endSession();
        await capture('today');

        await app.openTab('Techniques');
        await capture('techniques');

        await app.openTab('Today');
        await app.press(/^Waltz jump/);
        await capture('technique');

        await scrollTo(app, 'Your scores');
        await capture('technique-scores');

        await app.press(/^Today \d/);
        await app.press('Add to favorites');
        const analysisUrl = app.page.url();
        await capture('analysis');

        await app.press('Edge angle', 'radio');
        await scrollTo(app, 'Duration');
        await capture('analysis-edge-trace');

        await app.press('Compare');
        await capture('compare');

        await scrollTo(app, 'Power');
        await capture('compare-traces');

        await app.press('Back');
        await app.press('More actions');
        await capture('analysis-actions');

        await app.press('Relabel');
        await capture('analysis-relabel');

        await app.page.goto('/progress');
        await app.waitForText('Average');
        await capture('progress');

        await app.press('90 days', 'radio');
        await capture('progress-90-days');

        await scrollTo(app, 'Balance');
        await capture('progress-scrolled');

        await app.press('History');
        await app.press('Previous month');
        await capture('history');

        await app.press(/, skated$/);
        await capture('day');

        await app.press(/attempts/);
        await app.waitForText('Session summary');
        await capture('summary-past');

        await app.press('Delete session');
        await capture('summary-delete');

        await app.page.goto('/history');
        await app.press('Favorites', 'radio');
        await capture('history-favorites');

        await app.restart('Restart in 91 days');
        // Pruning runs in the background, and an open chart keeps the samples that it has read.
        await expect(async () => {
            await app.page.goto(analysisUrl);
            await app.waitForText(/^Motion traces are kept for 90 days/, 15_000);
        }).toPass();
        await scrollTo(app, 'Duration');
        await capture('analysis-pruned');

        await app.press('More actions');
        await app.press('Delete attempt');
        await capture('analysis-delete');

        await app.pressInSheet('Delete');
        await app.page.goto(analysisUrl);
        await app.waitForText('This attempt was deleted');
        await capture('analysis-deleted');
    },
};
