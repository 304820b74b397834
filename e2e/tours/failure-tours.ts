import type { Tour } from './tour';

export const failureTours: Tour[] = [
    {
        name: 'missing route and video',
        expectedErrorPattern: /404/,
        async run(app, capture) {
            await app.completeOnboarding();
            await app.page.goto('/no-such-screen');
            await app.waitForText('There’s nothing here');
            await capture('not-found');

            await app.page.route(/\.mp4/, (route) => route.fulfill({ status: 404 }));
            await app.page.goto('/techniques/three_turn');
            await app.waitForText('The video can’t play');
            await capture('technique-video-missing');
        },
    },
    {
        name: 'database that does not open',
        async run(app, capture) {
            await app.completeOnboarding();
            // Only one browser tab can hold the database, so this one lets go of it first.
            await app.page.goto('/status');
            const otherPage = await app.page.context().newPage();
            await otherPage.goto('/');
            await otherPage.getByText('Start session').waitFor();
            await app.page.goto('/');
            await app.waitForText('Edgewise couldn’t open your data');
            await capture('startup-error');
        },
    },
];
