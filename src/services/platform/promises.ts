export function waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Runs an operation that the caller can do without. Resolves to null if it throws or rejects. */
export async function runOptional<Result>(
    operation: () => Result | Promise<Result>,
): Promise<Result | null> {
    try {
        return await operation();
    } catch {
        return null;
    }
}

/** Resolves to null if `promise` is still pending after `timeoutMs`. */
export function resolveWithin<Result>(
    promise: Promise<Result>,
    timeoutMs: number,
): Promise<Result | null> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => resolve(null), timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
