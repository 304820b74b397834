import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Foot } from '@/catalog/terms';
import type { PairedSensor } from '@/stores/sensor-store';

import { Circle } from '../primitives/circle';
import { Icon } from '../primitives/icon';
import { Pressable } from '../primitives/pressable';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { getSensorStatusColor } from './sensor-status';

export function SensorSlot({ sensor, onPress }: { sensor: PairedSensor; onPress: () => void }) {
    const { t } = useTranslation(['screens', 'common']);
    const isConnected = sensor.connection === 'connected';

    return (
        <Pressable
            accessibilityHint={t('sensors.menu.hint')}
            onPress={onPress}
            style={[styles.slot, styles.paired]}
        >
            <HStack justify="space-between">
                <Circle size={40} color={isConnected ? 'accent' : 'raised'}>
                    <Icon
                        icon={sensor.connection === 'disconnected' ? BluetoothOff : Bluetooth}
                        color={isConnected ? 'onAccent' : getSensorStatusColor(sensor)}
                    />
                </Circle>
                <Icon icon={Ellipsis} color="muted" />
            </HStack>
            <VStack>
                <Text variant="label">{t(`common:skate.${sensor.foot}`)}</Text>
                <Text variant="detail" color="muted" numberOfLines={2}>
                    {sensor.name}
                </Text>
            </VStack>
            <VStack gap={0.5}>
                <HStack style={styles.status}>
                    {isConnected && sensor.batteryPct !== null && (
                        <>
                            <Icon
                                icon={sensor.isBatteryLow ? BatteryLow : BatteryFull}
                                size={16}
                                color={getSensorStatusColor(sensor)}
                            />
                            <Text variant="detailLabel" isTabular>
                                {t('common:sensor.battery', { percent: sensor.batteryPct })}
                            </Text>
                        </>
                    )}
                    <Text variant="detail" color="muted">
                        {t(`common:sensor.${sensor.connection}`)}
                    </Text>
                </HStack>
                {sensor.firmware !== null && (
                    <Text variant="caption" color="muted">
                        {t('sensors.firmware', { version: sensor.firmware })}
                    </Text>
                )}
            </VStack>
        </Pressable>
    );
}

export function EmptySlot({ foot }: { foot: Foot }) {
    const { t } = useTranslation(['screens', 'common']);

    return (
        <VStack accessible align="center" justify="center" style={[styles.slot, styles.empty]}>
            <Circle size={40} color="card">
                <Icon icon={Plus} />
            </Circle>
            <VStack gap={0.5}>
                <Text variant="label" align="center">
                    {t(`common:skate.${foot}`)}
                </Text>
                <Text variant="detail" color="muted" align="center">
                    {t('sensors.emptySlot')}
                </Text>
            </VStack>
        </VStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    slot: {
        flex: 1,
        padding: theme.space(4),
        borderRadius: theme.radius.card,
        borderWidth: 1,
    },
    paired: {
        gap: theme.space(3),
        borderColor: theme.colors.card,
        backgroundColor: theme.colors.card,
    },
    empty: { gap: theme.space(2), borderStyle: 'dashed', borderColor: theme.colors.border },
    status: { flexWrap: 'wrap', columnGap: theme.space(1) },
}));
