import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { MoneyField } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  money?: boolean;
}

/** A text field that belongs to a react-hook-form form. */
export function FormText<Values extends FieldValues>({ control, name, money, ...props }: FormTextProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const Input = money ? MoneyField : TextField;
  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
