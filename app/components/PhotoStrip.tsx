import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../contexts/layout';
import { radius, space } from '../utils/theme';
import { Photo } from './Photo';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

interface PhotoStripProps {
  ids: string[];
  /** Takes the photo's number, from 1. */
  nameOf: (number: number) => string;
  restricted?: boolean;
}

/** Thumbnails that open at full size. */
export function PhotoStrip({ ids, nameOf, restricted }: PhotoStripProps): ReactElement | null {
  const { height, wide } = useLayout();
  const [opened, setOpened] = useState<number>();
  const side = wide ? 148 : 72;
  if (ids.length === 0) return null;

  return (
    <View style={styles.row}>
      {ids.map((id, index) => (
        <Tappable key={id} aria-label={nameOf(index + 1)} onPress={() => setOpened(index)}>
          <Photo id={id} restricted={restricted} style={[styles.photo, { width: side, height: side }]} />
        </Tappable>
      ))}
      {opened !== undefined && (
        <Sheet visible title={nameOf(opened + 1)} onClose={() => setOpened(undefined)}>
          <Photo
            id={ids[opened]}
            size="full"
            fit="contain"
            alt={nameOf(opened + 1)}
            restricted={restricted}
            style={[styles.photo, { height: height * 0.6 }]}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  photo: { borderRadius: radius.md },
});
