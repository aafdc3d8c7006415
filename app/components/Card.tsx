import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
}

export function Card({ title, onPress, style, children, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={[styles.card, style]} {...(onPress && { onPress })} {...rest}>
      {!!title && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  card: { gap: space.sm + space.xs, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.card, ...shadow.low },
}));
