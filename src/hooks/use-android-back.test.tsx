import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { describePlatform } from '../../test/support/describe-platform';
import { useAndroidBack } from './use-android-back';

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

function renderHandler(onBack: () => void) {
    return renderHook(useAndroidBack, { initialProps: onBack });
}

describePlatform('ios', () => {
    test('no listener is added', () => {
        const addListener = jest.spyOn(BackHandler, 'addEventListener');

        renderHandler(jest.fn());

        expect(addListener).not.toHaveBeenCalled();
    });
});

describePlatform('android', () => {
    test('Back reaches the last mounted handler after an earlier one has changed', () => {
        const closeSheet = jest.fn();
        const screenHandler = renderHandler(jest.fn());
        renderHandler(closeSheet);
        screenHandler.rerender(jest.fn());

        pressBack();

        expect(closeSheet).toHaveBeenCalledTimes(1);
    });

    test('Back calls the current callback of a handler', () => {
        const onBack = jest.fn();
        renderHandler(jest.fn()).rerender(onBack);

        pressBack();

        expect(onBack).toHaveBeenCalledTimes(1);
    });
});
