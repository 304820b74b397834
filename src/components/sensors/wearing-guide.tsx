import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { NumberedList } from '../layout/numbered-list';
import { Circle } from '../primitives/circle';
import { Icon } from '../primitives/icon';
import { Sheet } from '../sheets/sheet';
import { ThemedIllustration } from '../states/themed-illustration';

export function WearingGuide() {
    const { t } = useTranslation('screens', { keyPrefix: 'sensors.wearing' });
    const [isOpen, setIsOpen] = useState(false);

    return (
        <Card hasRows>
            <ListRow
                title={t('title')}
                description={t('summary')}
                leading={
                    <Circle size={44}>
                        <Icon icon={Footprints} color="accentText" />
                    </Circle>
                }
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('title')} onClose={() => setIsOpen(false)}>
                    <ThemedIllustration name="wearSensors" width={270} />
                    <NumberedList items={t('steps', { returnObjects: true })} />
                </Sheet>
            )}
        </Card>
    );
}
