import path from 'node:path';

import { chromium } from '@playwright/test';

import { MARK_GRID_SIZE, MARK_PATH } from '@/components/art/mark-path';

import { findChromium } from '../chromium';

const OUTPUT_DIRECTORY = 'assets/images';
const INK = '#0a0a0a';
const ACCENT_ON_DARK = '#67e8f9';
const ACCENT_ON_LIGHT = '#0e7490';

interface IconSpec {
    name: string;
    sizePx: number;
    /** The side of the mark's grid as a fraction of `sizePx`. */
    markScale: number;
    color: string;
    /** Transparent when absent. */
    background?: string;
}

/** Keeps the mark inside the central 66 of 108 dp, which no Android launcher mask crops. */
const ADAPTIVE_MARK_SCALE = 0.46;

const ICONS: IconSpec[] = [
    { name: 'icon', sizePx: 1024, markScale: 0.68, color: ACCENT_ON_DARK, background: INK },
    { name: 'adaptive-icon', sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, color: ACCENT_ON_DARK },
    {
        name: 'adaptive-icon-monochrome',
        sizePx: 1024,
        markScale: ADAPTIVE_MARK_SCALE,
        color: '#ffffff',
    },
    { name: 'splash-icon-dark', sizePx: 1024, markScale: 0.7, color: ACCENT_ON_DARK },
    { name: 'splash-icon-light', sizePx: 1024, markScale: 0.7, color: ACCENT_ON_LIGHT },
    { name: 'notification-icon', sizePx: 96, markScale: 0.92, color: '#ffffff' },
    { name: 'favicon', sizePx: 48, markScale: 0.8, color: ACCENT_ON_DARK, background: INK },
];

function createIconHtml({ markScale, color, background = 'transparent' }: IconSpec): string {
    const side = MARK_GRID_SIZE / markScale;
    const origin = (MARK_GRID_SIZE - side) / 2;
    return `<body style="margin: 0; background: ${background}">
        <svg style="display: block" viewBox="${origin} ${origin} ${side} ${side}">
            <path d="${MARK_PATH}" fill="${color}" />
        </svg>
    </body>`;
}

async function renderIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    try {
        const page = await browser.newPage();
        for (const icon of ICONS) {
            const outputPath = path.join(OUTPUT_DIRECTORY, `${icon.name}.png`);
            await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
            await page.setContent(createIconHtml(icon));
            await page.screenshot({ path: outputPath, omitBackground: !icon.background });
            console.log(outputPath);
        }
    } finally {
        await browser.close();
    }
}

void renderIcons();
