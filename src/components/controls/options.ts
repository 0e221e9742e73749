export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  accessibilityLabel?: string;
}

/** The props of every control that selects one of several options. */
export interface SelectionProps<Value> {
  /** Names the choice for screen readers, and titles its sheet. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
