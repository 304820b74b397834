import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { FEET, type Foot } from '@/catalog/terms';
import { Circle } from '@/components/primitives/circle';
import { Pressable } from '@/components/primitives/pressable';
import { HStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { describeSensorStatus, getSensorStatusColor } from '@/components/sensors/sensor-status';
import { usePairedSensors } from '@/hooks/use-sensors';
import type { PairedSensor } from '@/stores/sensor-store';

function SensorChip({ foot, sensor }: { foot: Foot; sensor: PairedSensor | null }) {
    const { t } = useTranslation('common');
    const skate = t(`skate.${foot}`);
    const status = describeSensorStatus(sensor);
    const showsBattery = sensor?.connection === 'connected' && sensor.batteryPct !== null;

    return (
        <Pressable
            aria-label={t(showsBattery ? 'sensor.connectedChip' : 'sensor.chip', { skate, status })}
            onPress={() => router.navigate('/sensors')}
            style={styles.chip}
        >
            <Circle size={8} color={getSensorStatusColor(sensor)} />
            <HStack isFlexible style={styles.labels}>
                <Text variant="detailLabel">{skate}</Text>
                <Text variant="detail" color={sensor?.isBatteryLow ? 'warning' : 'muted'} isTabular>
                    {status}
                </Text>
            </HStack>
        </Pressable>
    );
}

export function SensorChips() {
    const sensors = usePairedSensors();

    return (
        <HStack gap={2} align="stretch">
            {FEET.map((foot) => (
                <SensorChip key={foot} foot={foot} sensor={sensors[foot]} />
            ))}
        </HStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    chip: {
        flex: 1,
        minHeight: theme.controlSize.small,
        paddingLeft: theme.space(3.5),
        paddingRight: theme.space(1),
        paddingVertical: theme.space(1),
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.card,
    },
    labels: { flexWrap: 'wrap', columnGap: theme.space(1.5) },
}));
