import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import { Circle } from '../primitives/circle';
import { HStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { SeriesLine } from './series-line';

const SAMPLE_LINE_POINTS = [
    { x: 2, y: 2 },
    { x: 15, y: 2 },
];

export function SeriesLegend({ label, isSecond = false }: { label: string; isSecond?: boolean }) {
    return (
        <HStack gap={1.5}>
            <Svg aria-hidden width={17} height={4}>
                <SeriesLine points={SAMPLE_LINE_POINTS} isSecond={isSecond} />
            </Svg>
            <Text variant="captionLabel" color={isSecond ? 'secondSeries' : 'accentText'} isTabular>
                {label}
            </Text>
        </HStack>
    );
}

export function FlightLegend() {
    const { t } = useTranslation('common');

    return (
        <HStack gap={1.5}>
            <Circle size={12} />
            <Text variant="caption" color="muted">
                {t('trace.flight')}
            </Text>
        </HStack>
    );
}
