import { type ReactElement, useId } from 'react';

interface RadioGroupProps<Value> {
  variant: 'chips' | 'segments';
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Native radio buttons, so the group is one tab stop and the arrow keys select. */
export function RadioGroup<Value>({ variant, label, choices, value, onChange }: RadioGroupProps<Value>): ReactElement {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className={variant}>
      {choices.map((choice) => (
        <label key={String(choice.value)} className="choice">
          <input type="radio" name={name} checked={choice.value === value} onChange={() => onChange(choice.value)} />
          {choice.label}
        </label>
      ))}
    </div>
  );
}
