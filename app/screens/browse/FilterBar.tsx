import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { useLayout } from '../../contexts/layout';
import { makeStyles } from '../../contexts/theme';
import { chosenCount, type Choices, type FilterName } from '../../utils/choices';

const BESIDE_LADDER: FilterName[] = ['brand', 'condition', 'price', 'shoe_type', 'width'];

export function FilterBar({ choices, onOpen }: { choices: Choices; onOpen: (filter: FilterName) => void }): ReactElement {
  const { t } = useTranslation('browse');
  const filters: FilterName[] = useLayout().wide ? BESIDE_LADDER : ['size', ...BESIDE_LADDER];

  return (
    <ChipStrip role="toolbar" aria-label={t('filters')} style={useStyles().bar}>
      {filters.map(filter => {
        const label = t(`filter.${filter}`);
        const count = chosenCount(choices, filter);
        return (
          <Chip
            key={filter}
            role="button"
            label={label}
            aria-label={count > 0 ? t('chosenCount', { label, count }) : label}
            selected={count > 0}
            count={count > 1 ? count : undefined}
            trailingIcon="expand-more"
            onPress={() => onOpen(filter)}
          />
        );
      })}
    </ChipStrip>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.card },
}));
