import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
  /** Leaves out the icon, when more follows below. */
  compact?: boolean;
}

export function EmptyState({ icon, title, hint, action, compact, children }: PropsWithChildren<EmptyStateProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.state, compact && styles.compact]}>
      {!compact && (
        <View style={styles.disc}>
          <Icon name={icon} size={40} color="primary" />
        </View>
      )}
      <Text variant="heading" role="heading" aria-level={2} center>
        {title}
      </Text>
      {!!hint && (
        <Text color="quiet" center style={styles.hint}>
          {hint}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg, paddingVertical: space.xxl },
  compact: { paddingVertical: space.lg },
  disc: { padding: 20, marginBottom: space.sm, borderRadius: radius.pill, backgroundColor: colors.tint },
  hint: { maxWidth: 360 },
  action: { marginTop: space.md, paddingHorizontal: space.lg },
}));
