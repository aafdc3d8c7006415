import type { ReactElement } from 'react';
import { makeStyles } from '../contexts/theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  value?: string | null;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({ value, placeholder, onPress, ...field }: SelectFieldProps): ReactElement {
  const styles = useStyles();
  const shown = value || placeholder;
  return (
    <Field {...field}>
      <Tappable aria-label={[field.label, shown].join(': ')} onPress={onPress} style={[styles.box, !!field.error && styles.invalid]}>
        <Text color={value ? 'text' : 'quiet'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="expand-more" />
      </Tappable>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    padding: space.sm,
    paddingLeft: space.sm + space.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
}));
