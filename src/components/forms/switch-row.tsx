import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { ListRow } from '../layout/list-row';

interface SwitchRowProps {
    title: string;
    description?: string;
    leading?: ReactNode;
    value: boolean;
    isDisabled?: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
    const { theme } = useUnistyles();

    return (
        <ListRow
            {...rowProps}
            trailing={
                <Switch
                    aria-label={rowProps.title}
                    value={value}
                    disabled={isDisabled}
                    onValueChange={onChange}
                    hitSlop={theme.space(3)}
                    thumbColor={theme.colors.switchThumb}
                    ios_backgroundColor={theme.colors.border}
                    trackColor={{ false: theme.colors.border, true: theme.colors.switchTrack }}
                />
            }
        />
    );
}
