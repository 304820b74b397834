// Replaces the modules that need a phone. Everything else in a screen test is the real app.
import 'react-native-unistyles/mocks';
import '@/theme/unistyles';

import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// A test renderer has no native view tags, which Reanimated warns about for every animated ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock('expo-sqlite', () => require('../expo-sqlite'));
jest.mock('react-native-mmkv', () => require('../mmkv'));
jest.mock('expo-video', () => require('./expo-video'));
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);

// expo-router's test library swaps in Reanimated's mock, which lacks what the sortable list needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// FlashList renders no rows until it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const viewport = { x: 0, y: 0, width: 390, height: 844 };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: () => viewport,
        measureFirstChildLayout: () => viewport,
        measureItemLayout: () => ({ ...viewport, height: 64 }),
    };
});
