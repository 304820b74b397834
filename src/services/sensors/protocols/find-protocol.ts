import { edgewiseProtocol } from './edgewise-protocol';
import type { SensorProtocol } from './sensor-protocol';
import { witmotionProtocol } from './witmotion-protocol';

const PROTOCOLS = [edgewiseProtocol, witmotionProtocol];

export function findProtocolByService(serviceUuids: string[]): SensorProtocol | undefined {
    return PROTOCOLS.find(({ stream }) =>
        serviceUuids.some((uuid) => uuid.toLowerCase() === stream.serviceUuid),
    );
}

export function isSupportedAdvertisement(name: string | null, serviceUuids: string[]): boolean {
    return (
        findProtocolByService(serviceUuids) !== undefined ||
        PROTOCOLS.some(({ advertisedNamePrefix: prefix }) => prefix && name?.startsWith(prefix))
    );
}
