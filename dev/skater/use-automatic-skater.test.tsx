import { act, renderHook } from '@testing-library/react-native';

import { getStarterPlan } from '@/catalog/starter-plans';
import type { TechniqueId } from '@/catalog/terms';
import { listSessionAttempts } from '@/repositories/attempts';

import { startPairedApp } from '../../test/support/app-harness';
import { flushQueries } from '../../test/support/data-hooks';
import { planTechniques } from '../../test/support/records';
import { installFakeTimers } from '../../test/support/session-harness';
import { useAutomaticSkater } from './use-automatic-skater';

installFakeTimers();

/** The first attempt of a session, if it comes within 15 s. */
async function skateFirstAttempt(plannedIds: TechniqueId[], isEnabled = true) {
    const app = await startPairedApp();
    const { database, session } = app.services;
    app.automaticSkaterStore.setState({ isEnabled });
    await planTechniques(database, plannedIds);
    renderHook(() => useAutomaticSkater(app), { wrapper: app.wrapper });

    const sessionId = await act(session.actions.start);
    for (let second = 0; second < 15; second += 1) await flushQueries(1_000);

    return (await listSessionAttempts(database, sessionId)).at(-1);
}

test.each<TechniqueId>(['waltz_jump', 'backward_crossovers', 'upright_spin'])(
    'a list that opens with %s gives that detection within 15 s of Start',
    async (techniqueId) => {
        expect(await skateFirstAttempt([techniqueId, 't_stop'])).toMatchObject({ techniqueId });
    },
);

test('with an empty list the starter plan is skated', async () => {
    const [{ techniqueId }] = getStarterPlan('beginner');

    expect(await skateFirstAttempt([])).toMatchObject({ techniqueId });
});

test('switched off, it skates nothing', async () => {
    expect(await skateFirstAttempt(['waltz_jump'], false)).toBeUndefined();
});
