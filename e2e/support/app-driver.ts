import { expect, type Page } from '@playwright/test';

export const PREVIEW_URL = 'http://localhost:8081';

const SENSOR_NAMES = { left: 'Skate sensor 4F2A', right: 'Skate sensor 91C7' };
const SKATE_LABELS = { left: 'Left skate', right: 'Right skate' };

type Foot = keyof typeof SENSOR_NAMES;
type Role = Parameters<Page['getByRole']>[0];
type PanelTab = 'Skater' | 'Radio' | 'Time and data';

/** Uses the dev app as a skater does, and its control panel as a developer does. */
export class AppDriver {
    constructor(readonly page: Page) {}

    /** Screens below the visible one stay in the document, so hidden matches are left out. */
    getText(text: string | RegExp) {
        return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
    }

    /** An open sheet comes last in the document, so its controls win. */
    getControl(name: string | RegExp, role: Role = 'button') {
        return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
    }

    async press(name: string | RegExp, role: Role = 'button') {
        await this.getControl(name, role).click();
    }

    async waitForText(text: string | RegExp, timeout = 30_000) {
        await expect(this.getText(text)).toBeVisible({ timeout });
    }

    /** Presses a control that closes its sheet, and waits until no sheet is left. */
    async pressInSheet(name: string | RegExp, role: Role = 'button') {
        await this.press(name, role);
        await expect(this.page.getByRole('dialog')).toHaveCount(0);
    }

    async openTab(name: 'Today' | 'Techniques' | 'Progress' | 'Settings') {
        await this.press(name, 'tab');
    }

    async openPanel(tab: PanelTab) {
        await this.press('Developer controls');
        await this.press(tab, 'radio');
    }

    async runControl(tab: PanelTab, name: string) {
        await this.openPanel(tab);
        await this.pressInSheet(name);
    }

    async toggleControl(tab: PanelTab, name: string) {
        await this.openPanel(tab);
        await this.press(name, 'switch');
        await this.pressInSheet('Close');
    }

    async restart(controlName: string) {
        await this.openPanel('Time and data');
        await Promise.all([this.page.waitForEvent('load'), this.press(controlName)]);
    }

    async replayFile(filePath: string) {
        const fileChooser = this.page.waitForEvent('filechooser');
        await this.runControl('Skater', 'Replay a CSV file');
        await (await fileChooser).setFiles(filePath);
    }

    async loadDemoHistory() {
        await this.openPanel('Time and data');
        await this.press('Load demo history');
        await this.waitForText('Demo history loaded', 300_000);
        await this.pressInSheet('Close');
    }

    async completeOnboarding(handedness: 'Left' | 'Right' = 'Right') {
        await this.press('Continue');
        await this.press(new RegExp(`^${handedness}`), 'radio');
        await this.press('Continue');
        await this.press('Pair later');
        await this.waitForText('No practice planned today. Add techniques.');
    }

    /** Starts on Sensors with the search running. */
    async pairSensor(foot: Foot) {
        await this.press(`Connect ${SENSOR_NAMES[foot]}`);
        await this.press(SKATE_LABELS[foot], 'radio');
        await this.press('Assign');
        await this.pressInSheet('Skip');
    }

    async openSensors() {
        await this.press(/^Left skate,/);
        await this.press('Search for sensors');
    }

    /** Starts and ends on Today. */
    async pairSensors(feet: Foot[] = ['left', 'right']) {
        await this.openSensors();
        for (const foot of feet) {
            await this.pairSensor(foot);
        }
        await this.press('Back');
    }

    /** Starts and ends on Today. */
    async addToPlan(techniqueNames: string[], targetAttempts: number) {
        await this.press('Add to plan');
        for (const name of techniqueNames) {
            await this.getControl('Search techniques', 'textbox').fill(name);
            await this.press(name, 'checkbox');
        }
        await this.press(/^Add \d+ technique/);
        await this.getControl('Target attempts', 'textbox').fill(String(targetAttempts));
        await this.pressInSheet('Add to plan');
    }

    /** From a fresh install to Today with both sensors paired, and a skater who waits to be told. */
    async prepareSession() {
        await this.completeOnboarding();
        await this.toggleControl('Skater', 'Automatic skater');
        await this.pairSensors();
    }

    async startSession() {
        await this.press('Start session');
        await this.waitForText('Ready when you are');
    }

    /** From a fresh install to a calibrated session, with a target of 3 for each technique. */
    async startPlannedSession(techniqueNames: string[]) {
        await this.prepareSession();
        await this.addToPlan(techniqueNames, 3);
        await this.startSession();
    }

    /** Ends on Today. */
    async endSession() {
        await this.press('End');
        await this.pressInSheet('End session');
        await this.press('Done');
    }

    getLatestAttempt() {
        return this.page.getByTestId('latest-attempt');
    }

    async chooseSetting(setting: string, option: string) {
        await this.press(new RegExp(`^${setting},`));
        await this.pressInSheet(new RegExp(`^${option}`), 'radio');
    }
}
