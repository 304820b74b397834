import type { TechniqueId } from '@/catalog/terms';
import { addTodoItems } from '@/repositories/todo-edits';

import { NOW_MS, planTechniques, TODAY } from '../../../test/support/records';
import {
    advanceTime,
    installFakeTimers,
    startRunningSession,
} from '../../../test/support/session-harness';

installFakeTimers();

/** A running session whose list has a target of 1 for each technique. */
async function startPlannedSession(techniqueIds: TechniqueId[]) {
    const harness = await startRunningSession();
    const items = techniqueIds.map((techniqueId) => ({ techniqueId, targetAttempts: 1 }));
    await addTodoItems(harness.database, TODAY, items, NOW_MS);
    const eventNames: string[] = [];
    harness.session.events.on('*', (name) => eventNames.push(name));
    const getLastCue = () => harness.feedbackPlayer.playDetection.mock.lastCall?.[0];
    return { ...harness, eventNames, getLastCue };
}

test.each<[string, TechniqueId[], TechniqueId | null, boolean]>([
    ['a listed technique is audible', ['waltz_jump'], 'waltz_jump', true],
    ['an unlisted technique gets only the haptic tap', ['salchow'], 'waltz_jump', false],
    ['an unrecognized movement gets only the haptic tap', ['salchow'], null, false],
    ['any technique is audible with an empty list', [], 'waltz_jump', true],
])('%s', async (_, plannedIds, techniqueId, isAudible) => {
    const { detectElement, getLastCue } = await startPlannedSession(plannedIds);

    await detectElement({ techniqueId });

    expect(getLastCue()).toMatchObject({ isAudible });
});

test('with sound off, completing an item plays no tone', async () => {
    const harness = await startPlannedSession(['waltz_jump']);
    harness.flags.set('isSoundOn', false);

    await harness.detectElement();

    expect(harness.getLastCue()).toMatchObject({ isAudible: false });
    expect(harness.feedbackPlayer.playItemCompleted).not.toHaveBeenCalled();
});

test('the spoken line has the technique, the score and the first tip', async () => {
    const { flags, detectElement, getLastCue, listAttemptRows } = await startPlannedSession([]);
    flags.set('isSpeechOn', true);

    await detectElement();

    const [{ score, feedback }] = await listAttemptRows();
    const spokenLine = `Waltz jump, ${score}. ${feedback[0]}`;
    expect(getLastCue()).toMatchObject({ isSpoken: true, spokenLine });
});

test('an item completes once, at its target', async () => {
    const { detectElement, eventNames, feedbackPlayer } = await startPlannedSession([
        'waltz_jump',
        'loop',
    ]);

    await detectElement();
    await detectElement();

    expect(eventNames).toEqual(['attemptSaved', 'itemCompleted', 'attemptSaved']);
    expect(feedbackPlayer.playItemCompleted).toHaveBeenCalledTimes(1);
});

test('the last open item completes the list', async () => {
    const { detectElement, eventNames } = await startPlannedSession(['waltz_jump']);

    await detectElement();

    expect(eventNames).toEqual(['attemptSaved', 'itemCompleted', 'listCompleted']);
});

test("completing the skater's picked item clears the pick", async () => {
    const { database, session, detectElement } = await startRunningSession();
    const [, waltzItem] = await planTechniques(database, ['loop', 'waltz_jump']);
    session.actions.pickTodoItem(waltzItem.id);

    for (let count = 0; count < waltzItem.targetAttempts; count += 1) await detectElement();

    expect(session.store.getState().pickedItemId).toBeNull();
});

test('a lost sensor sounds at the banner and again at the pause', async () => {
    const { link, feedbackPlayer } = await startRunningSession();
    link.dropSensor('left');

    await advanceTime(30_000);
    expect(feedbackPlayer.playWarning).toHaveBeenCalledTimes(1);

    await advanceTime(31_000);
    expect(feedbackPlayer.playWarning).toHaveBeenCalledTimes(2);
});

test('a sensor lost during a pause makes no sound', async () => {
    const { link, session, feedbackPlayer } = await startRunningSession();
    await session.actions.pause();

    link.dropSensor('left');
    await advanceTime(61_000);

    expect(feedbackPlayer.playWarning).not.toHaveBeenCalled();
});

test('a pause for a failed write sounds the warning', async () => {
    const { setDiskFull, detectElement, feedbackPlayer } = await startRunningSession();
    setDiskFull(true);

    await detectElement();

    expect(feedbackPlayer.playWarning).toHaveBeenCalledTimes(1);
});
