import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../contexts/theme';
import type { Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function MenuGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!title && (
        <Text variant="small" color="quiet" bold role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.rule} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: Tone;
  onPress: () => void;
}

export function MenuRow({ icon, label, hint, tone = 'info', onPress }: MenuRowProps): ReactElement {
  const styles = useStyles();
  const { wash } = useTheme().tones[tone];
  return (
    <Tappable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.row}>
      <View style={[styles.tile, { backgroundColor: wash }]}>
        <Icon name={icon} size={22} tone={tone} />
      </View>
      <View style={styles.words}>
        <Text color={tone === 'error' ? 'error' : 'text'}>{label}</Text>
        {!!hint && (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
  card: { borderRadius: radius.lg, backgroundColor: colors.card, ...shadow.low },
  rule: { height: 1, marginLeft: 64, backgroundColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs, paddingHorizontal: space.md, paddingVertical: space.sm + 2 },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  words: { flex: 1 },
}));
