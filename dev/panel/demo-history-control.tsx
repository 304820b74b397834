import { useIsMutating, useMutation } from '@tanstack/react-query';
import { create } from 'zustand';

import { Button } from '@/components/buttons/button';
import { ScoreBar } from '@/components/charts/score-bar';
import { VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useLiveSession } from '@/hooks/use-live-session';
import { useServices } from '@/hooks/use-services';

import { loadDemoHistory } from '../demo/demo-history';

const MUTATION_KEY = ['demoHistory'];

/** Outside the component, since loading continues when the panel is closed. */
const useProgressPct = create(() => 0);

export function DemoHistoryControl() {
    const { database, clock } = useServices();
    const hasOpenSession = useLiveSession() !== null;
    const progressPct = useProgressPct();
    const isLoading = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
    const { mutate, isSuccess } = useMutation({
        mutationKey: MUTATION_KEY,
        onMutate: () => useProgressPct.setState(0),
        mutationFn: () =>
            loadDemoHistory(database, clock.getTimeMs(), (share) =>
                useProgressPct.setState(Math.round(share * 100)),
            ),
    });

    function getStatusText(): string {
        if (isLoading) return `Simulating and analyzing: ${progressPct}%`;
        if (isSuccess) return 'Demo history loaded';
        if (hasOpenSession) return 'End the session to load the demo history.';
        return 'Three months of an improving skater, through the real pipeline.';
    }

    return (
        <VStack gap={3}>
            <Button
                label="Load demo history"
                isBusy={isLoading}
                disabled={hasOpenSession}
                onPress={() => mutate()}
            />
            {isLoading && <ScoreBar score={progressPct} color="accentText" />}
            <Text variant="detail" color="muted" align="center" isTabular>
                {getStatusText()}
            </Text>
        </VStack>
    );
}
