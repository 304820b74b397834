import { router } from 'expo-router';

import type { TechniqueId } from '@/catalog/terms';

/** A screen opened by a link has no history, so it returns to Today. */
export function navigateBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}

export function openAttempt(attemptId: string): void {
    router.navigate(`/attempts/${attemptId}`);
}

export function openTechnique(techniqueId: TechniqueId): void {
    router.navigate(`/techniques/${techniqueId}`);
}

/**
 * For deleting a screen's own subject, which unmounts the component before a mutation's `onSuccess`
 * would run. A failure keeps the screen; the query client has already reported it.
 */
export function navigateBackAfter(deletion: Promise<unknown>): void {
    deletion.then(navigateBack, () => undefined);
}
