export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one option. */
export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
