import { insertAttempt, NOW_MS, planTechniques } from '../../../test/support/records';
import {
    getControl,
    launchApp,
    openLatestAttempt,
    press,
    screen,
    seedSkater,
    skateTechnique,
    startPlannedSession,
} from '../../../test/support/screens/app-driver';

async function openAttempt(overrides = {}, profile = {}) {
    const { id } = await insertAttempt(await seedSkater(profile), overrides);
    await launchApp(`/attempts/${id}`);
}

async function openSkatedAttempt(techniqueId) {
    await startPlannedSession([]);
    await skateTechnique(techniqueId);
    await openLatestAttempt();
}

test('an attempt shows its score, confidence, duration, peak rotation and tips', async () => {
    await openAttempt({ score: 82, confidence: 0.91 });

    expect(screen.getByLabelText('Score 82 of 100')).toBeOnTheScreen();
    expect(screen.getByText(/91% sure$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 2.4 s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Peak rotation: 612 °/s')).toBeOnTheScreen();
    expect(screen.getByText('Keep your knees soft.')).toBeOnTheScreen();
});

test.each([
    ['metric', /^Power 14 cm/],
    ['imperial', /^Power 5\.6 in/],
])('the measurement behind a subscore is shown in %s units', async (units, expectedText) => {
    await openAttempt({}, { units });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('balance is n/a with one sensor', async () => {
    await openAttempt({ sensorCount: 1 });

    expect(screen.getByText('Balance needs both sensors')).toBeOnTheScreen();
    expect(screen.getByText('n/a')).toBeOnTheScreen();
});

test('an attempt without samples explains the missing trace', async () => {
    await openAttempt();

    expect(screen.getByText(/^Motion traces are kept for 90 days/)).toBeOnTheScreen();
});

test('the trace switches from rotation to edge angle', async () => {
    await openSkatedAttempt('waltz_jump');

    await press('Edge angle', 'radio');

    expect(screen.getByLabelText(/^Edge angle over the attempt/)).toBeOnTheScreen();
});

test('the relabel sheet lists the likeliest technique first', async () => {
    await openSkatedAttempt('waltz_jump');

    await press('Relabel');

    const [firstTechnique] = screen.getAllByRole('radio', { name: /jump|stroking|axel/i });
    expect(firstTechnique).toHaveAccessibleName('Waltz jump');
});

test('labeling an unrecognized attempt gives it a score', async () => {
    await openAttempt({ techniqueId: null, confidence: 0.4 });
    expect(screen.getByLabelText('No score')).toBeOnTheScreen();

    await press('Choose the technique');
    await press('Waltz jump', 'radio');

    expect(screen.getByLabelText(/^Score \d+ of 100$/)).toBeOnTheScreen();
});

test('deleting an attempt lowers its count', async () => {
    await planTechniques(await seedSkater(), ['waltz_jump']);
    await openAttempt();

    await press('More actions');
    await press('Delete attempt');
    await press('Delete');

    expect(getControl('Waltz jump done, 0/3', 'checkbox')).toBeOnTheScreen();
});

test('a link to a deleted attempt says so', async () => {
    await seedSkater();

    await launchApp('/attempts/deleted');

    expect(screen.getByText('This attempt was deleted')).toBeOnTheScreen();
});

test('a favorite is listed in History', async () => {
    await openAttempt();

    await press('Add to favorites');

    await press('Back');
    await press('Progress', 'tab');
    await press('History');
    await press('Favorites', 'radio');
    expect(getControl(/^Waltz jump/)).toBeOnTheScreen();
});

describe('comparing', () => {
    beforeEach(async () => {
        const database = await seedSkater();
        await insertAttempt(database, { score: 90, edge: 95, startedAtMs: NOW_MS - 120_000 });
        await insertAttempt(database, { score: 40, edge: 33, startedAtMs: NOW_MS - 60_000 });
        await openAttempt({ score: 70 });
        await press('Compare');
    });

    test('starts against the personal best', () => {
        expect(screen.getByText('Personal best')).toBeOnTheScreen();
        expect(screen.getByText('−25')).toBeOnTheScreen();
    });

    test('can use any other attempt of the technique', async () => {
        await press('40');

        expect(screen.getByText('+37')).toBeOnTheScreen();
    });
});
