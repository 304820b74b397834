import type { ChoiceProps } from '../forms/choice';
import { ChoiceList } from '../forms/choice-list';
import { Sheet, type SheetProps } from './sheet';

type ChoiceSheetProps<Value> = Omit<SheetProps, 'children'> & Omit<ChoiceProps<Value>, 'label'>;

export function ChoiceSheet<Value>({
    options,
    value,
    onChange,
    ...sheetProps
}: ChoiceSheetProps<Value>) {
    return (
        <Sheet {...sheetProps}>
            <ChoiceList
                label={sheetProps.title}
                options={options}
                value={value}
                onChange={(selectedValue) => {
                    sheetProps.onClose();
                    onChange(selectedValue);
                }}
            />
        </Sheet>
    );
}
