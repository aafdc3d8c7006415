import { LIMITS } from '@outgrown/rules/limits';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../contexts/theme';
import { LARGEST_TEXT, textSize } from '../utils/textSize';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Looks like the search field, and leads to it. */
export function SearchBoxButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.box}>
      <Icon name="search" />
      <Text color="quiet" numberOfLines={1} style={styles.fill}>
        {t('searchPlaceholder')}
      </Text>
    </Tappable>
  );
}

interface SearchBoxProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
  onClear: () => void;
  ref?: Ref<TextInput>;
}

/** The search field, for the header. */
export function SearchBox({ value, onChange, onSubmit, onClear, ref }: SearchBoxProps): ReactElement {
  const { t } = useTranslation('browse');
  const { colors, dark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('searchPlaceholder')}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={dark ? 'dark' : 'light'}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={LARGEST_TEXT}
        maxLength={LIMITS.searchCharacters}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.fill, styles.input]}
      />
      {value !== '' && <IconButton icon="close" label={t('search.clear')} onPress={onClear} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark, radius, size, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.sm + space.xs,
    marginBottom: space.sm + 2,
    paddingLeft: space.sm + space.xs,
    borderRadius: radius.md,
    backgroundColor: dark ? colors.well : colors.card,
  },
  fill: { flex: 1 },
  input: {
    minWidth: 0,
    minHeight: size.target,
    fontSize: textSize('body').fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
