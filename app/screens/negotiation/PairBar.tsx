import type { Offer } from '@outgrown/rules/api/offers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import { askingText } from '../../utils/offerWords';
import { fitLabel } from '../../utils/pairWords';

/** What is being haggled over. It stays in sight however long the thread grows, and so limits how large its text gets. */
export function PairBar({ offer: { pair, your_side } }: { offer: Offer }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { left, right } = useSafeAreaInsets();
  const onPress = pair.status === 'removed' ? undefined : (): void => navigation.navigate('Listing', { id: pair.id });
  const Frame = onPress ? Tappable : View;

  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right }]}>
      <Frame style={styles.row} {...(onPress && { onPress })}>
        <Photo id={pair.cover_id} style={styles.photo} />
        <View style={styles.words}>
          <Text bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {pair.title}
          </Text>
          <Text variant="small" color="quiet" maxFontSizeMultiplier={1.3}>
            {fitLabel(pair)}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={1.3}>
            {askingText(pair, your_side)}
          </Text>
        </View>
        {onPress && <Icon name="chevron-right" size={20} />}
      </Frame>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: { alignItems: 'center', backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    width: '100%',
    maxWidth: size.readable,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  photo: { width: 56, height: 56, borderRadius: radius.md },
  words: { flex: 1 },
}));
