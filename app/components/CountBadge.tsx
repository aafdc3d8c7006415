import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { Text } from './Text';

const MOST_SHOWN = 99;

/** Sits on the corner of a control, whose own label says the count aloud. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" color="onAccent" bold maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
