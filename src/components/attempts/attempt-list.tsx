import type { Attempt } from '@/hooks/data-types';

import { Separator } from '../layout/separator';
import { AttemptRow } from './attempt-row';

/** List props for attempts. They are constant, so that a new attempt renders only its own row. */
export const ATTEMPT_LIST_PROPS = {
    keyExtractor: (attempt: Attempt) => attempt.id,
    renderItem: ({ item }: { item: Attempt }) => <AttemptRow attempt={item} />,
    ItemSeparatorComponent: Separator,
};
