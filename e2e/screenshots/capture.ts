import { defineTours, SETTLE_TIME_MS, THEME_NAMES } from '../tours/define-tours';

/** The tour continues at the last size. */
const VIEWPORTS = [
    { width: 360, height: 640 },
    { width: 390, height: 844 },
];

defineTours(async (page, stateName) => {
    for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(SETTLE_TIME_MS);
        for (const themeName of THEME_NAMES) {
            await page.emulateMedia({ colorScheme: themeName });
            await page.waitForTimeout(SETTLE_TIME_MS / 2);
            const variant = `${themeName}-${viewport.width}x${viewport.height}`;
            await page.screenshot({
                path: `${process.env.SCREENSHOT_DIRECTORY}/${variant}/${stateName}.png`,
            });
        }
    }
});
