import type { AppDriver } from '../support/app-driver';

/** Called with the state on screen. */
export type Capture = (stateName: string) => Promise<void>;

/** A route through the app from a fresh install, which stops at each screen and state. */
export interface Tour {
    name: string;
    expectedErrorPattern?: RegExp;
    run: (app: AppDriver, capture: Capture) => Promise<void>;
}

export async function scrollTo(app: AppDriver, text: string | RegExp): Promise<void> {
    await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
