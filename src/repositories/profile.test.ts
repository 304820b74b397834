import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import { NOW_MS } from '../../test/support/records';
import { getProfile, updateProfile } from './profile';

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

test('without a stored profile the defaults apply', async () => {
    expect(await getProfile(database)).toMatchObject({
        isStored: false,
        onboardingDone: false,
        level: 'beginner',
        expectedDirection: 'counterclockwise',
    });
});

test('an update keeps the fields that it does not name', async () => {
    await updateProfile(database, { nickname: ' Mia ' }, NOW_MS);

    await updateProfile(database, { level: 'advanced' }, NOW_MS);

    expect(await getProfile(database)).toMatchObject({
        isStored: true,
        nickname: 'Mia',
        level: 'advanced',
    });
});

test('a left-handed skater is expected to rotate clockwise', async () => {
    const profile = await updateProfile(database, { handedness: 'left' }, NOW_MS);

    expect(profile.expectedDirection).toBe('clockwise');
});

test('the spin direction overrides handedness', async () => {
    const changes = { handedness: 'left', spinDirection: 'counterclockwise' } as const;

    const profile = await updateProfile(database, changes, NOW_MS);

    expect(profile.expectedDirection).toBe('counterclockwise');
});

test('a nickname that is too long is refused and the stored one is kept', async () => {
    await updateProfile(database, { nickname: 'Mia' }, NOW_MS);

    const update = updateProfile(database, { nickname: 'a'.repeat(31) }, NOW_MS);

    await expect(update).rejects.toThrow('nickname must have at most 30 characters');
    expect((await getProfile(database)).nickname).toBe('Mia');
});
