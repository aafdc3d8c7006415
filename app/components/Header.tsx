import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../contexts/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  left?: ReactNode;
  right?: ReactNode;
}

/** The blue bar. Children, such as a search field, go under the title. */
export function Header({ title, onBack, left, right, children }: PropsWithChildren<HeaderProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.bar}>
        {onBack ? <IconButton icon="arrow-back" label={t('back')} color="onHeader" onPress={onBack} /> : left}
        <Text variant="title" color="onHeader" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        {right}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  header: { backgroundColor: colors.header },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingHorizontal: space.sm },
  title: { flex: 1, paddingHorizontal: space.sm },
}));
