import BatteryLow from 'lucide-react-native/icons/battery-low';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FEET, type Foot } from '@/catalog/terms';
import { useBluetoothStatus, usePairedSensors, useSensorActions } from '@/hooks/use-sensors';

import { Banner } from '../layout/banner';
import { HStack } from '../primitives/stack';
import { BluetoothNotice } from './bluetooth-notice';
import { NearbySensors } from './nearby-sensors';
import { PairingSheet } from './pairing-sheet';
import { SensorMenu } from './sensor-menu';
import { EmptySlot, SensorSlot } from './sensor-slot';
import { ToeLiftSheet } from './toe-lift-sheet';
import { WearingGuide } from './wearing-guide';

/** Everything for finding, assigning and managing sensors, on Sensors and in onboarding. */
export function SensorSetup() {
    const { t } = useTranslation();
    const bluetoothStatus = useBluetoothStatus();
    const sensors = usePairedSensors();
    const { reconnectSensors } = useSensorActions();
    const [menuFoot, setMenuFoot] = useState<Foot | null>(null);
    const [toeLiftFoot, setToeLiftFoot] = useState<Foot | null>(null);
    const menuSensor = menuFoot && sensors[menuFoot];
    const isReady = bluetoothStatus === 'ready';

    // A skater comes here after switching a sensor on, and the nearby list omits paired ones.
    useEffect(() => {
        if (isReady) {
            reconnectSensors();
        }
    }, [isReady, reconnectSensors]);

    return (
        <>
            {!isReady && <BluetoothNotice status={bluetoothStatus} />}
            {(isReady || sensors.left || sensors.right) && (
                <HStack gap={2} align="stretch">
                    {FEET.map((foot) => {
                        const sensor = sensors[foot];
                        return sensor ? (
                            <SensorSlot
                                key={foot}
                                sensor={sensor}
                                onPress={() => setMenuFoot(foot)}
                            />
                        ) : (
                            <EmptySlot key={foot} foot={foot} />
                        );
                    })}
                </HStack>
            )}
            {FEET.filter((foot) => sensors[foot]?.isBatteryLow).map((foot) => (
                <Banner
                    key={foot}
                    icon={BatteryLow}
                    tone="warning"
                    title={t(`sensors.lowBattery.${foot}`)}
                    description={t('sensors.lowBattery.hint')}
                />
            ))}
            {isReady && <NearbySensors areBothPaired={FEET.every((foot) => sensors[foot])} />}
            <WearingGuide />
            <PairingSheet onAssigned={setToeLiftFoot} />
            {toeLiftFoot && (
                <ToeLiftSheet foot={toeLiftFoot} onClose={() => setToeLiftFoot(null)} />
            )}
            {menuSensor && (
                <SensorMenu
                    sensor={menuSensor}
                    onCheckToeLift={setToeLiftFoot}
                    onClose={() => setMenuFoot(null)}
                />
            )}
        </>
    );
}
