import {
    advanceTime,
    countCommits,
    skateTechnique,
    startPlannedSession,
} from '../../../test/support/screens/app-driver';
// After the driver, which installs the native mocks.
import * as attemptRowModule from '../../components/attempts/attempt-row';

/** One in the live header, and one on Today, which stays mounted below it. */
const STOPWATCH_COUNT = 2;

test('while 200 frames a second arrive, only the stopwatches render', async () => {
    await startPlannedSession(['waltz_jump']);

    const commitCount = await countCommits(() => advanceTime(5000));

    expect(commitCount).toBeGreaterThanOrEqual(5);
    expect(commitCount).toBeLessThanOrEqual(5 * STOPWATCH_COUNT);
});

test('a new attempt renders one row of the feed and none of the earlier rows', async () => {
    const AttemptRow = jest.spyOn(attemptRowModule, 'AttemptRow');
    await startPlannedSession(['waltz_jump']);
    await skateTechnique('waltz_jump');
    await skateTechnique('waltz_jump');
    await skateTechnique('waltz_jump');
    AttemptRow.mockClear();

    await skateTechnique('waltz_jump');

    expect(AttemptRow).toHaveBeenCalledTimes(1);
});
