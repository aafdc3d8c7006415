import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../utils/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A label above any input, and its hint or error below. */
export function Field({ label, hint, error, style, noteId, children }: PropsWithChildren<FieldProps & { noteId?: string }>): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="small" bold>
        {label}
      </Text>
      {children}
      <FieldError id={noteId} message={error} />
      {!error && !!hint && (
        <Text id={noteId} variant="small" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs + 2 } });
