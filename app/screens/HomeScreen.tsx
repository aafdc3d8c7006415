import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { SearchBoxButton } from '../components/SearchBox';
import { useLayout } from '../contexts/layout';
import { useUnreadCount } from '../hooks/useUnreadCount';
import type { TabProps } from '../navigation/routes';
import { writeChoices } from '../utils/choices';
import { chosenFilters } from '../utils/choiceWords';
import { ChildChips } from './browse/ChildChips';
import { PairBrowser } from './browse/PairBrowser';
import { useBrowsing } from './browse/useBrowsing';
import { SizeGroups } from './home/SizeGroups';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactElement {
  const { t } = useTranslation(['common', 'browse']);
  const { wide } = useLayout();
  const unread = useUnreadCount();
  const browsing = useBrowsing();
  const { choices, results } = browsing;

  const shortcuts = (
    <>
      <IconButton
        icon="favorite-border"
        color="onHeader"
        label={t('screens.SavedPairs')}
        onPress={() => navigation.navigate('SavedPairs')}
      />
      <IconButton
        icon="notifications-none"
        color="onHeader"
        label={t('screens.Notifications')}
        count={unread}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );

  return (
    <PairBrowser
      browsing={browsing}
      header={openLadder => (
        <Header
          title={t('appName')}
          left={!wide && <IconButton icon="straighten" color="onHeader" label={t('browse:shopBySize')} onPress={openLadder} />}
          right={shortcuts}
        >
          <SearchBoxButton onPress={() => navigation.navigate('Search', writeChoices(choices))} />
        </Header>
      )}
      lead={openLadder => (
        <>
          <ChildChips {...browsing} />
          {!wide && chosenFilters(choices).length === 0 && <SizeGroups counts={results.counts?.size} onOpen={openLadder} />}
        </>
      )}
    />
  );
}
