import type { Person } from '@outgrown/rules/api/common';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { space } from '../../utils/theme';

interface PersonAmountProps {
  person: Person;
  /** Whose amount it is. */
  caption: string;
  cents: number;
  /** The amount no longer stands. */
  ended?: boolean;
}

/** The line that leads to one person's negotiation. */
export function PersonAmount({ person, caption, cents, ended }: PersonAmountProps): ReactElement {
  const amount = (
    <View style={styles.amount}>
      <Text variant="title" color={ended ? 'quiet' : 'primary'}>
        {dollars(cents)}
      </Text>
      <Icon name="chevron-right" size={20} />
    </View>
  );
  return (
    <SplitRow end={amount}>
      <View style={styles.person}>
        <Avatar user={person} size={32} />
        <View style={styles.words}>
          <Text numberOfLines={1}>{person.display_name}</Text>
          <Text variant="caption" color="quiet">
            {caption}
          </Text>
        </View>
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.xs - 2 },
});
