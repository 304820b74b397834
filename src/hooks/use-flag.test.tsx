import { act, renderHook } from '@testing-library/react-native';

import { createHookHarness } from '../../test/support/data-hooks';
import { useFlag } from './use-flag';

test('a flag that one component sets reaches another at once', async () => {
    const harness = await createHookHarness();
    const [, setTheme] = renderHook(() => useFlag('theme'), harness).result.current;
    const { result } = renderHook(() => useFlag('theme')[0], harness);

    act(() => setTheme('light'));

    expect(result.current).toBe('light');
});
