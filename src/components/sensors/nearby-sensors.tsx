import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { usePairing, useSensorActions, useSensorScan } from '@/hooks/use-sensors';
import type { NearbySensor } from '@/stores/sensor-store';

import { Button } from '../buttons/button';
import { TextButton } from '../buttons/text-button';
import { Card } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { Section } from '../layout/section';
import { Circle } from '../primitives/circle';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';

const SIGNAL_ICONS = { strong: SignalHigh, fair: SignalMedium, weak: SignalLow };

function NearbySensorRow({ sensor }: { sensor: NearbySensor }) {
    const { t } = useTranslation('screens', { keyPrefix: 'sensors.nearby' });
    const pairing = usePairing();
    const { pairSensor } = useSensorActions();
    const isConnecting = pairing.step === 'connecting' && pairing.sensor.id === sensor.id;

    return (
        <ListRow
            title={sensor.name}
            description={t(isConnecting ? 'connecting' : `signal.${sensor.signal}`)}
            leading={
                <Circle size={44}>
                    <Icon icon={SIGNAL_ICONS[sensor.signal]} color="accentText" />
                </Circle>
            }
            trailing={
                <Button
                    label={t('connect')}
                    aria-label={t('connectTo', { name: sensor.name })}
                    size="small"
                    disabled={pairing.step === 'connecting'}
                    onPress={() => pairSensor(sensor)}
                />
            }
        />
    );
}

/** With both skates paired it searches only on request, since scanning competes with their links. */
export function NearbySensors({ areBothPaired }: { areBothPaired: boolean }) {
    const { t } = useTranslation('screens', { keyPrefix: 'sensors.nearby' });
    const { colors } = useUnistyles().theme;
    const [isSearchRequested, setIsSearchRequested] = useState(false);
    const isSearching = !areBothPaired || isSearchRequested;
    const { status, sensors } = useSensorScan(isSearching);
    const emptyState = status === 'noneFound' ? 'noneFound' : 'looking';

    if (!isSearching) {
        return <TextButton label={t('searchAgain')} onPress={() => setIsSearchRequested(true)} />;
    }
    return (
        <Section
            title={t('title')}
            trailing={
                <Text variant="detail" color="muted">
                    {t('searching')}
                </Text>
            }
        >
            <Card hasRows>
                {sensors.map((sensor) => (
                    <NearbySensorRow key={sensor.id} sensor={sensor} />
                ))}
                {sensors.length === 0 && (
                    <ListRow
                        title={t(`${emptyState}.title`)}
                        description={t(`${emptyState}.description`)}
                        leading={
                            <Circle size={44}>
                                <ActivityIndicator aria-hidden color={colors.accentText} />
                            </Circle>
                        }
                    />
                )}
            </Card>
        </Section>
    );
}
