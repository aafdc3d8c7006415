import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Header } from '../components/Header';
import { SearchBox } from '../components/SearchBox';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useSearchText } from '../hooks/useSearchText';
import type { TabProps } from '../navigation/routes';
import { ChildChips } from './browse/ChildChips';
import { PairBrowser } from './browse/PairBrowser';
import { useBrowsing } from './browse/useBrowsing';
import { BrandsBegun } from './search/BrandsBegun';
import { SearchStarters } from './search/SearchStarters';
import { Understood } from './search/Understood';

export function SearchScreen(_props: TabProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const browsing = useBrowsing();
  const { choices, change, results } = browsing;
  const { text, type, search } = useSearchText(choices.q, change);
  const searches = useRecentSearches();
  const field = useRef<TextInput>(null);

  // The keyboard comes up for a new search, but not over results, nor on the way back from a pair.
  const wantsKeyboard = useRef(true);
  useEffect(() => {
    wantsKeyboard.current = choices.q === '';
  }, [choices.q]);
  const backFromPair = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wantsKeyboard.current && !backFromPair.current) field.current?.focus();
      backFromPair.current = false;
    }, [])
  );

  const submit = (typed: string): void => {
    search(typed);
    searches.remember(typed);
    field.current?.blur();
  };
  const clear = (): void => {
    search('');
    field.current?.focus();
  };
  const opened = (): void => {
    backFromPair.current = true;
    searches.remember(choices.q);
    field.current?.blur();
  };

  return (
    <PairBrowser
      browsing={browsing}
      onOpened={opened}
      header={() => (
        <Header title={t('screens.Search')}>
          <SearchBox ref={field} value={text} onChange={type} onSubmit={() => submit(text)} onClear={clear} />
        </Header>
      )}
      lead={() => (
        <>
          {!!browsing.savedSizes?.length && <ChildChips {...browsing} />}
          {text.trim() === '' ? (
            <SearchStarters {...browsing} searches={searches} onSearch={submit} />
          ) : (
            <>
              <BrandsBegun {...browsing} text={text} onSearch={search} />
              <Understood results={results} current={text === choices.q && !results.outdated} onSearch={search} />
            </>
          )}
        </>
      )}
    />
  );
}
