import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { useLayout } from '../contexts/layout';
import { space } from '../utils/theme';
import { ChipRow } from './Chip';

/** One line of chips that slides sideways. On a wide screen they wrap, since a mouse cannot slide them. */
export function ChipStrip({ children, style, ...rest }: ViewProps): ReactElement {
  if (useLayout().wide)
    return (
      <ChipRow style={[styles.chips, style]} {...rest}>
        {children}
      </ChipRow>
    );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={styles.chips}
      {...rest}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { columnGap: space.xs + 2, paddingHorizontal: space.sm + space.xs },
});
