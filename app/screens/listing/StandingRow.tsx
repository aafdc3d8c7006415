import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLayout } from '../../contexts/layout';
import { makeStyles, useTheme } from '../../contexts/theme';
import type { Tone } from '../../utils/theme';

export interface StandingRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onPress?: () => void;
}

/** The viewer's own part in a pair, above the buttons of Listing detail. */
export function StandingRow({ icon, tone, title, detail, onPress }: StandingRowProps): ReactElement {
  const styles = useStyles();
  const { wash } = useTheme().tones[tone];
  // Under large text the footer would fill the screen, and the tap leads to the same facts.
  const brief = useLayout().largeText && !!onPress;
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={[styles.row, { backgroundColor: wash }]} {...(onPress && { onPress })}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="small" bold>
          {title}
        </Text>
        {!brief && <Text variant="small">{detail}</Text>}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Frame>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
}));
