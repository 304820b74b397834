import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { defineTours, SETTLE_TIME_MS, THEME_NAMES } from './tours/define-tours';

const SERIOUS_IMPACTS = ['serious', 'critical'];

defineTours(async (page, stateName) => {
    for (const themeName of THEME_NAMES) {
        await page.emulateMedia({ colorScheme: themeName });
        await page.waitForTimeout(SETTLE_TIME_MS);
        const { violations } = await new AxeBuilder({ page })
            .include('#root')
            .options({ resultTypes: ['violations'] })
            .analyze();
        const seriousViolations = violations
            .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
            .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`);

        expect.soft(seriousViolations, `${stateName}, ${themeName} theme`).toEqual([]);
    }
});
