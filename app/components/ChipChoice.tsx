import type { ReactElement } from 'react';
import { Chip, ChipRow } from './Chip';
import { Field, type FieldProps } from './Field';

interface ChipChoiceProps<Option> extends FieldProps {
  options: readonly Option[];
  nameOf: (option: Option) => string;
  value: Option | '';
  onChange: (option: Option) => void;
}

/** A form field for one of a few short choices. */
export function ChipChoice<Option extends string>({ options, nameOf, value, onChange, ...field }: ChipChoiceProps<Option>): ReactElement {
  return (
    <Field {...field}>
      <ChipRow role="radiogroup" aria-label={field.label}>
        {options.map(option => (
          <Chip key={option} role="radio" label={nameOf(option)} selected={option === value} onPress={() => onChange(option)} />
        ))}
      </ChipRow>
    </Field>
  );
}
