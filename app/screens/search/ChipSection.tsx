import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { Text } from '../../components/Text';
import { space } from '../../utils/theme';

export function ChipSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text variant="small" color="quiet" bold>
        {title}
      </Text>
      <ChipRow style={styles.chips}>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.sm + space.xs, paddingTop: space.sm },
  chips: { columnGap: space.xs + 2 },
});
