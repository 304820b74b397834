import { getTechnique } from '@/catalog/techniques';
import { getVideoPhases } from '@/catalog/video-phases';

import { insertAttempt, NOW_MS } from '../../../test/support/records';
import {
    act,
    fireEvent,
    getControl,
    launchApp,
    press,
    screen,
    seedSkater,
    typeText,
} from '../../../test/support/screens/app-driver';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

const getPlayer = () => screen.getByTestId('video-view').props.player;

async function openTechnique(techniqueId, profile = {}) {
    await seedSkater(profile);
    await launchApp(`/techniques/${techniqueId}`);
}

test('an unsided technique is not mirrored for a left-handed skater', async () => {
    await openTechnique('forward_swizzles', { handedness: 'left' });

    expect(screen.getByTestId('demonstration')).not.toHaveStyle(MIRRORED_STYLE);
    expect(screen.queryByText('Mirrored for you')).not.toBeOnTheScreen();
});

test('the spin direction setting overrides handedness', async () => {
    await openTechnique('waltz_jump', { handedness: 'left', spinDirection: 'counterclockwise' });

    expect(screen.getByTestId('demonstration')).not.toHaveStyle(MIRRORED_STYLE);
});

test('a mirrored technique swaps left and right in its cues', async () => {
    await openTechnique('three_turn', { handedness: 'left' });

    expect(screen.getByText(/^Step onto a right forward outside edge/)).toBeOnTheScreen();
});

test('a video that fails leaves the cue list', async () => {
    await openTechnique('three_turn');

    act(() => getPlayer().emit('statusChange', { status: 'error' }));

    expect(screen.queryByTestId('demonstration')).not.toBeOnTheScreen();
    expect(screen.getByText(getTechnique('three_turn').cues[0])).toBeOnTheScreen();
});

test('the video loops without interrupting other audio', async () => {
    await openTechnique('slalom');

    expect(getPlayer()).toMatchObject({
        playing: true,
        loop: true,
        muted: true,
        audioMixingMode: 'mixWithOthers',
    });
});

test('the video uses a texture view, which Android can mirror', async () => {
    await openTechnique('slalom');

    expect(screen.getByTestId('video-view')).toHaveProp('surfaceType', 'textureView');
});

test('the poster shows until the first frame', async () => {
    await openTechnique('slalom');
    expect(screen.getByTestId('poster')).toBeOnTheScreen();

    fireEvent(screen.getByTestId('video-view'), 'firstFrameRender');

    expect(screen.queryByTestId('poster')).not.toBeOnTheScreen();
});

test('half speed on a paused video leaves it paused', async () => {
    await openTechnique('slalom');

    await press('Pause');
    await press('Half speed', 'switch');

    expect(getPlayer()).toMatchObject({ playing: false, playbackRate: 0.5 });
});

test('the caption follows the phases', async () => {
    await openTechnique('three_turn');
    const { startMs, caption } = getVideoPhases('three_turn').at(-1);

    act(() => getPlayer().emit('timeUpdate', { currentTime: (startMs + 1) / 1000 }));

    expect(screen.getByText(caption)).toBeOnTheScreen();
});

test('the best and the last score are shown', async () => {
    const database = await seedSkater();
    await insertAttempt(database, { score: 88, startedAtMs: NOW_MS - 60_000 });
    await insertAttempt(database, { score: 61 });

    await launchApp('/techniques/waltz_jump');

    expect(screen.getByLabelText('Best: 88')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last: 61')).toBeOnTheScreen();
});

test('Add to today plans the technique with the chosen target', async () => {
    await openTechnique('slalom');

    await press('Add to today');
    await typeText('Target attempts', '12');
    await press('Add to plan');

    expect(getControl('On today’s plan · 0/12')).toBeOnTheScreen();
});
