import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';
import { Button, type ButtonProps } from './Button';

/** Buttons side by side, which wrap when large text leaves no room. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement | null {
  if (buttons.length === 0) return null;
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
