import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the amount as typed; the money rules turn that into cents, or say why they cannot. */
export function MoneyField(props: Omit<TextFieldProps, 'prefix'>): ReactElement {
  return (
    <TextField
      prefix={props.value?.includes('$') ? undefined : '$'}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
