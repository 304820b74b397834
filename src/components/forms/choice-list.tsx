import { ListRow } from '../layout/list-row';
import { VStack } from '../primitives/stack';
import { CheckMark } from './check-mark';
import type { ChoiceProps } from './choice';

export function ChoiceList<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
    return (
        <VStack role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <ListRow
                    key={option.label}
                    role="radio"
                    aria-checked={option.value === value}
                    title={option.label}
                    description={option.description}
                    trailing={<CheckMark isChecked={option.value === value} />}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </VStack>
    );
}
