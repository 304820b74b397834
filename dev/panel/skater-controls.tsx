import { getDocumentAsync } from 'expo-document-picker';
import { useStore } from 'zustand';

import { TECHNIQUES } from '@/catalog/techniques';
import { FEET } from '@/catalog/terms';
import { SwitchRow } from '@/components/forms/switch-row';
import { showToast } from '@/components/toast';
import { useProfile } from '@/hooks/use-profile';
import { useSensorActions } from '@/hooks/use-sensors';

import { parseRecording } from '../../tools/csv/recording';
import {
    createTechniqueRows,
    createToeLiftRows,
    createUnknownMovementRows,
} from '../skater/movements';
import { replayRecording } from '../skater/replay-recording';
import { ControlGroup, type ControlsProps } from './control-group';

/** Resolves to null if the developer cancels. */
async function pickFileText(): Promise<string | null> {
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const [{ file, uri }] = assets;
    return (file ?? (await fetch(uri))).text();
}

export function SkaterControls({ devPlatform, onClose }: ControlsProps) {
    const { link, automaticSkaterStore } = devPlatform;
    const { isEnabled } = useStore(automaticSkaterStore);
    const { swapFeet } = useSensorActions();
    const direction = useProfile().data?.expectedDirection ?? 'counterclockwise';

    async function replayPickedFile() {
        try {
            const text = await pickFileText();
            if (text !== null) await replayRecording(parseRecording(text), link, swapFeet);
        } catch (error) {
            showToast(String(error));
        }
    }

    return (
        <>
            <SwitchRow
                title="Automatic skater"
                description="Practises today's list while a session runs."
                value={isEnabled}
                onChange={(value) => automaticSkaterStore.setState({ isEnabled: value })}
            />
            <ControlGroup
                title="Movements"
                onClose={onClose}
                controls={[
                    ...FEET.map((foot) => ({
                        label: `Lift ${foot} toe`,
                        run: () => link.play(createToeLiftRows(foot)),
                    })),
                    {
                        label: 'Unknown movement',
                        accessibleLabel: 'Play unknown movement',
                        run: () => link.play(createUnknownMovementRows()),
                    },
                    { label: 'Replay a CSV file', run: replayPickedFile },
                ]}
            />
            <ControlGroup
                title="Play a technique"
                onClose={onClose}
                controls={TECHNIQUES.map(({ id, name }) => ({
                    label: name,
                    accessibleLabel: `Play ${name}`,
                    run: () => link.play(createTechniqueRows(id, { direction })),
                }))}
            />
        </>
    );
}
