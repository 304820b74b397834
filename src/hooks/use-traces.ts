import { readTrace } from '@/motion/sample-blocks';

import { useSampleBlocks } from './use-attempts';

export type TraceSample = ReturnType<typeof readTrace>[number];

/** The motion trace of each foot that was recorded. Empty once the samples are pruned. */
export function useTraces(attemptId: string) {
    const { data: blocks, isError, refetch } = useSampleBlocks(attemptId);
    const data = blocks
        ?.map((block) => ({ foot: block.foot, samples: readTrace(block) }))
        .filter(({ samples }) => samples.length > 0);

    return { data, isError, refetch };
}
