import { createMemoryStorage, createTestFlagStore } from '../../test/support/flags';
import { createFlagStore } from './flags';

test('the theme is dark by default', () => {
    expect(createTestFlagStore().get('theme')).toBe('dark');
});

test('a flag survives reopening its storage', () => {
    const storage = createMemoryStorage();
    createFlagStore(storage).set('isSoundOn', false);

    expect(createFlagStore(storage).get('isSoundOn')).toBe(false);
});

test('a stored value that this release does not know reads as the default', () => {
    const storage = createMemoryStorage();
    storage.set('theme', '"sepia"');

    expect(createFlagStore(storage).get('theme')).toBe('dark');
});

test('subscribers see the defaults after a clear', () => {
    const flags = createTestFlagStore();
    const observedThemes: string[] = [];
    flags.subscribe(() => observedThemes.push(flags.get('theme')));

    flags.set('theme', 'light');
    flags.clear();

    expect(observedThemes).toEqual(['light', 'dark']);
});

test('a listener is not called after it unsubscribes', () => {
    const flags = createTestFlagStore();
    const listener = jest.fn();
    flags.subscribe(listener)();

    flags.set('theme', 'light');

    expect(listener).not.toHaveBeenCalled();
});
