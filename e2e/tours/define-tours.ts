import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { failureTours } from './failure-tours';
import { historyTour } from './history-tour';
import { onboardingTour } from './onboarding-tour';
import { planTour } from './plan-tour';
import { sensorsTour } from './sensors-tour';
import { interruptionsTour, sessionTour } from './session-tours';
import { settingsTour } from './settings-tour';

const TOURS = [
    historyTour,
    sessionTour,
    interruptionsTour,
    onboardingTour,
    planTour,
    sensorsTour,
    settingsTour,
    ...failureTours,
];

export const THEME_NAMES = ['dark', 'light'] as const;

/** Long enough for a sheet to finish sliding. */
export const SETTLE_TIME_MS = 600;

/** Declares one test for each tour. The app follows the browser's color scheme in all of them. */
export function defineTours(onState: (page: Page, stateName: string) => Promise<void>): void {
    for (const { name, expectedErrorPattern, run } of TOURS) {
        test.describe(() => {
            test.use({ expectedErrorPattern, colorScheme: 'dark' });

            test(name, async ({ app, page }) => {
                // Onboarding comes before Settings, so the theme flag is stored ahead of launch.
                await page.addInitScript(`localStorage['edgewise-dev\\\\theme'] = '"system"'`);
                await page.goto('/');
                await run(app, (stateName) => onState(page, stateName));
            });
        });
    }
}
