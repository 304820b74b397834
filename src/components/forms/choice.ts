export interface ChoiceOption<Value> {
    value: Value;
    label: string;
    description?: string;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: ChoiceOption<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
}
