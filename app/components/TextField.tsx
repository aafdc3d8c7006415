import { useId, useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../contexts/theme';
import { LARGEST_TEXT, textSize } from '../utils/textSize';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  prefix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, prefix, onFocus, onBlur, ...input }: TextFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} noteId={noteId} style={style}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {!!prefix && (
          <Text aria-hidden color="quiet" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={LARGEST_TEXT}
          // iOS brings a field clear of the keyboard only if it does not scroll itself. It grows instead.
          scrollEnabled={false}
          // In a browser Enter would drop the focus, just as an error asks for a correction.
          {...(Platform.OS === 'web' && { blurOnSubmit: false })}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !!prefix && styles.afterPrefix, input.multiline && styles.multiline]}
          {...input}
        />
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  prefix: { paddingLeft: space.sm + space.xs },
  // The box draws the focus ring, around the prefix too.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.sm + space.xs,
    fontSize: textSize('body').fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterPrefix: { paddingLeft: space.xs },
  multiline: { minHeight: 104, paddingVertical: space.sm + space.xs, textAlignVertical: 'top' },
}));
