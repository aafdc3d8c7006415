import { sizeKey, type Size } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLayout } from '../../contexts/layout';
import { useBrowseWith } from '../../hooks/useChoices';
import { useMoreInSize } from '../../hooks/useListing';
import { sizePhrase } from '../../utils/pairWords';
import { space } from '../../utils/theme';
import { usePairTile } from './usePairTile';

const TILE_WIDTH = 160;
const WIDEST_TILE = 260;

/** A strip of other pairs in this pair's size, or nothing if there are none. It reaches across a screen's side padding. */
export function MoreInSize({ pair }: { pair: Size & { id: string } }): ReactElement | null {
  const { t } = useTranslation('pair');
  const others = useMoreInSize(pair);
  const tile = usePairTile();
  const browseWith = useBrowseWith();
  const width = Math.min(TILE_WIDTH * useLayout().textScale, WIDEST_TILE);
  const size = sizePhrase(pair);
  if (others.length === 0) return null;

  return (
    <View>
      <View style={styles.top}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {t('more.title', { size })}
        </Text>
        <Button
          label={t('more.all')}
          aria-label={t('more.allIn', { size })}
          variant="text"
          compact
          onPress={() => browseWith({ size: [sizeKey(pair)] })}
        />
      </View>
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.tiles}>
        {others.map(other => (
          <View key={other.id} style={{ width }}>
            {tile(other)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  strip: { marginHorizontal: -space.md },
  tiles: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
});
