import type { PairCard } from '@outgrown/rules/api/listings';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../contexts/layout';
import { useSizeAlerts } from '../../hooks/useSizeAlerts';
import { radius, space } from '../../utils/theme';
import { PairHeadline } from './PairHeadline';
import { PairPhotos } from './PairPhotos';

export const WIDEST = 1080;

interface PairDetailProps {
  pair: PairCard;
  photoIds: string[];
  own: boolean;
}

/** The photos lie above the words on a phone, and beside them on a wide screen. Children follow the headline. */
export function PairDetail({ pair, photoIds, own, children }: PropsWithChildren<PairDetailProps>): ReactElement {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const savedSizes = useSizeAlerts().data;
  const room = layout.width - insets.left - insets.right;
  const width = layout.wide ? Math.round((Math.min(room, WIDEST) - 3 * space.md) / 2) : room;
  const height = layout.wide ? width : Math.round(Math.min(width * 0.9, layout.height * 0.45));

  return (
    <View style={[styles.stack, layout.wide && styles.beside]}>
      <View style={layout.wide ? styles.framed : styles.edgeToEdge}>
        <PairPhotos key={photoIds.join()} pair={pair} ids={photoIds} width={width} height={height} />
      </View>
      <View style={[styles.stack, layout.wide && styles.fill]}>
        <PairHeadline pair={pair} savedSizes={own ? [] : (savedSizes ?? [])} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm + space.xs },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  edgeToEdge: { marginHorizontal: -space.md },
  framed: { borderRadius: radius.lg, overflow: 'hidden' },
  fill: { flex: 1 },
});
