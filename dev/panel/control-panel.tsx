import { useState } from 'react';

import { SegmentedControl } from '@/components/forms/segmented-control';
import { Sheet } from '@/components/sheets/sheet';

import { AppControls } from './app-controls';
import type { ControlsProps } from './control-group';
import { SensorControls } from './sensor-controls';
import { SkaterControls } from './skater-controls';

const TABS = [
    { label: 'Skater', value: 'skater' },
    { label: 'Radio', value: 'radio' },
    { label: 'Time and data', value: 'app' },
];

export function ControlPanel(props: ControlsProps) {
    const [tab, setTab] = useState('skater');

    return (
        <Sheet title="Control panel" onClose={props.onClose}>
            <SegmentedControl
                label="Control group"
                surface="raised"
                options={TABS}
                value={tab}
                onChange={setTab}
            />
            {tab === 'skater' && <SkaterControls {...props} />}
            {tab === 'radio' && <SensorControls {...props} />}
            {tab === 'app' && <AppControls {...props} />}
        </Sheet>
    );
}
