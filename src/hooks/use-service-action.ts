import { useMutation } from '@tanstack/react-query';

/** Runs a service action as a mutation, which gives it a pending state and reports its failure. */
export function useServiceAction<Result, Variables = void>(
    action: (variables: Variables) => Promise<Result>,
) {
    return useMutation({ mutationFn: (variables: Variables) => action(variables) });
}
