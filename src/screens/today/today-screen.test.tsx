import { getStarterPlan } from '@/catalog/starter-plans';

import { DAY_MS, insertAttempt, NOW_MS, planTechniques } from '../../../test/support/records';
import {
    advanceTime,
    getControl,
    launchApp,
    press,
    screen,
    seedSkater,
} from '../../../test/support/screens/app-driver';

test('Start is disabled with a hint while no sensor is connected', async () => {
    await seedSkater();

    await launchApp();

    expect(getControl('Start session')).toBeDisabled();
    expect(screen.getByText('Connect a sensor to start')).toBeOnTheScreen();
});

test('the empty state adds the starter plan of the skater’s level', async () => {
    await seedSkater({ level: 'advanced' });
    await launchApp();

    await press('Use an advanced plan');

    expect(screen.getAllByRole('checkbox')).toHaveLength(getStarterPlan('advanced').length);
});

test('marking the last item done shows the all-done state', async () => {
    await planTechniques(await seedSkater(), ['slalom']);
    await launchApp();

    await press(/^Slalom done/, 'checkbox');

    expect(screen.getByText('All done for today')).toBeOnTheScreen();
});

test('a skated day of the week strip opens its sessions', async () => {
    await insertAttempt(await seedSkater(), { startedAtMs: NOW_MS - DAY_MS });
    await launchApp();

    await press('Tuesday 16 June, skated');

    expect(screen.getByText('1 h 0 min · 1 attempt')).toBeOnTheScreen();
});

test('the plan changes at midnight while the app stays open', async () => {
    await planTechniques(await seedSkater(), ['slalom']);
    jest.setSystemTime(new Date(2026, 5, 17, 23, 59, 50));
    await launchApp();
    expect(screen.getByText('Slalom')).toBeOnTheScreen();

    await advanceTime(15_000);

    expect(screen.queryByText('Slalom')).not.toBeOnTheScreen();
});

test('a nickname with markup and placeholders is shown as typed', async () => {
    await seedSkater({ nickname: "<b>O'Neil $t(save) {{x}}" });

    await launchApp();

    expect(screen.getByText("Hi, <b>O'Neil $t(save) {{x}}")).toBeOnTheScreen();
});
