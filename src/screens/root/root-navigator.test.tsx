import { sql } from 'drizzle-orm';

import * as techniqueSearch from '@/helpers/search-techniques';

import { failStatements } from '../../../test/support/expo-sqlite';
import { planTechniques } from '../../../test/support/records';
import {
    getControl,
    getDatabaseName,
    launchApp,
    press,
    screen,
    seedSkater,
} from '../../../test/support/screens/app-driver';

afterEach(() => jest.restoreAllMocks());

test('Retry opens a database that failed to open, with its data', async () => {
    await planTechniques(await seedSkater(), ['slalom']);
    failStatements(getDatabaseName(), () => true);
    await launchApp();
    expect(screen.getByText('Edgewise couldn’t open your data')).toBeOnTheScreen();

    failStatements(getDatabaseName(), null);
    await press('Retry');

    expect(await screen.findByText('Slalom')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
    const database = await seedSkater();
    await database.write((executor) => executor.run(sql`pragma user_version = 999`));

    await launchApp();

    expect(screen.getByText('Update Edgewise to continue')).toBeOnTheScreen();
});

test.each(['/no-such-screen', '/techniques/backflip', '/days/2026-02-30'])(
    '%s shows the not-found screen',
    async (url) => {
        await seedSkater();

        await launchApp(url);

        expect(screen.getByText('There’s nothing here')).toBeOnTheScreen();
    },
);

test('a screen that throws shows the error boundary', async () => {
    await seedSkater();
    await launchApp();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(techniqueSearch, 'searchTechniques').mockImplementation(() => {
        throw new Error('render failure');
    });

    await press('Techniques', 'tab');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a failed write is reported and changes nothing', async () => {
    await planTechniques(await seedSkater(), ['slalom']);
    await launchApp();
    failStatements(getDatabaseName(), (statement) => statement.startsWith('update'));

    await press(/^Slalom done/, 'checkbox');

    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(getControl(/^Slalom done/, 'checkbox')).not.toBeChecked();
});
