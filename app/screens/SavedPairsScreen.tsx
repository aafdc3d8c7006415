import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useBrowseWith } from '../hooks/useChoices';
import { useSavedPairs } from '../hooks/useSaves';
import type { StackProps } from '../navigation/routes';
import { showToast } from '../utils/toast';
import { PairGrid } from './pairs/PairGrid';

export function SavedPairsScreen(_props: StackProps<'SavedPairs'>): ReactElement {
  const { t } = useTranslation('pair');
  const browseWith = useBrowseWith();
  const browse = { label: t('detail.browse'), onPress: () => browseWith() };

  return (
    <Screen scroll={false}>
      <PairGrid
        query={useSavedPairs()}
        onUnsaved={undo => showToast({ message: t('saved.removed'), onPress: undo })}
        empty={<EmptyState icon="favorite-border" title={t('saved.emptyTitle')} hint={t('saved.emptyHint')} action={browse} />}
      />
    </Screen>
  );
}
