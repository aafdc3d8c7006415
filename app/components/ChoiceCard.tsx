import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChoiceCardProps extends TappableProps {
  title: string;
  hint?: string;
  selected: boolean;
  icon?: IconName;
}

/** One of several exclusive choices. */
export function ChoiceCard({ title, hint, selected, icon, style, children, ...rest }: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable role="radio" aria-checked={selected} style={[styles.card, selected && styles.selected, style]} {...rest}>
      <Icon name={selected ? 'radio-button-checked' : 'radio-button-unchecked'} color={selected ? 'primary' : 'quiet'} />
      <View style={styles.words}>
        <Text bold>{title}</Text>
        {!!hint && (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        )}
        {children}
      </View>
      {icon && <Icon name={icon} color={selected ? 'primary' : 'quiet'} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm + 2,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  words: { flex: 1 },
}));
