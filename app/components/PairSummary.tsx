import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../contexts/layout';
import { radius, space } from '../utils/theme';
import { Photo } from './Photo';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PairSummaryProps {
  photoId: string | null | undefined;
  title: string;
  /** The size, and whatever else tells this pair from another. */
  detail: string;
  amount?: string;
  /** Beside the amount: a state pill, say. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PairSummary({
  photoId,
  title,
  detail,
  amount,
  trailing,
  onPress,
  children,
}: PropsWithChildren<PairSummaryProps>): ReactElement {
  const { largeText } = useLayout();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={largeText ? styles.stack : styles.row} {...(onPress && { onPress })}>
      <Photo id={photoId} style={styles.photo} />
      <View style={[styles.words, !largeText && styles.beside]}>
        <Text bold>{title}</Text>
        <Text variant="small" color="quiet">
          {detail}
        </Text>
        <View style={styles.amount}>
          {!!amount && (
            <Text color="primary" bold>
              {amount}
            </Text>
          )}
          {trailing}
        </View>
        {children}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm + space.xs },
  photo: { width: 72, height: 72, borderRadius: radius.md },
  stack: { gap: space.sm },
  words: { gap: 2 },
  beside: { flex: 1 },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: space.sm },
});
