import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../utils/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A button of words, for the right of the header. */
export function HeaderButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.button}>
      <Text color="onHeader" bold maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center', paddingHorizontal: space.sm } });
