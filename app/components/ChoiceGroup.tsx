import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';
import { ChoiceCard } from './ChoiceCard';
import { Field, type FieldProps } from './Field';

interface ChoiceGroupProps<Value> extends FieldProps {
  choices: { value: Value; title: string; hint: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A form field for one of a few choices that each need a line of explanation. */
export function ChoiceGroup<Value extends string>({ choices, value, onChange, ...field }: ChoiceGroupProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {choices.map(({ value: choice, ...words }) => (
          <ChoiceCard key={choice} {...words} selected={choice === value} onPress={() => onChange(choice)} />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
