import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import { suggestionName, type Suggestion } from '../../utils/offerSuggestions';

interface SuggestionChipsProps {
  suggestions: Suggestion[];
  chosen: number | undefined;
  onChoose: (cents: number) => void;
}

export function SuggestionChips({ suggestions, chosen, onChoose }: SuggestionChipsProps): ReactElement | null {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  if (suggestions.length === 0) return null;

  return (
    <View role="radiogroup" aria-label={t('amount.suggestions')} style={styles.row}>
      {suggestions.map(suggestion => {
        const lit = suggestion.cents === chosen;
        return (
          <Tappable
            key={suggestion.label}
            role="radio"
            aria-checked={lit}
            aria-label={suggestionName(suggestion)}
            onPress={() => onChoose(suggestion.cents)}
            style={[styles.chip, lit && styles.lit]}
          >
            <Text variant="heading" color={lit ? 'primary' : 'text'}>
              {dollars(suggestion.cents)}
            </Text>
            <Text variant="caption" color={lit ? 'primary' : 'quiet'}>
              {suggestion.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { flexGrow: 1, alignItems: 'center', padding: space.sm, borderWidth: 1, borderColor: colors.chipBorder, borderRadius: radius.md },
  lit: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
