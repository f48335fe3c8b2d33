export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of `options`. */
export interface SelectionProps<Value> {
  /** The accessible name of the control. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
