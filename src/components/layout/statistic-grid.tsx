import { StyleSheet } from 'react-native-unistyles';

import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

interface Statistic {
    label: string;
    value: string | number;
    unit?: string;
}

/** Labelled figures in three columns, or in two with enlarged text. */
export function StatisticGrid({ statistics }: { statistics: Statistic[] }) {
    return (
        <HStack align="flex-start" style={styles.grid}>
            {statistics.map(({ label, value, unit = '' }) => (
                <VStack
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value} ${unit}`.trim()}
                    style={styles.cell}
                >
                    <Text variant="figure" isTabular>
                        {value}
                        {unit ? <Text variant="detail" color="muted">{` ${unit}`}</Text> : null}
                    </Text>
                    <Text variant="caption" color="muted">
                        {label}
                    </Text>
                </VStack>
            ))}
        </HStack>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    grid: { flexWrap: 'wrap', rowGap: theme.space(3) },
    cell: { width: runtime.fontScale > 1 ? '50%' : '33.3%', paddingRight: theme.space(1) },
}));
