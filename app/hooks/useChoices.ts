import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { TabProps } from '../navigation/routes';
import { readChoices, writeChoices, type ChangeChoices, type Choices } from '../utils/choices';
import { useOpenTab } from './useOpenTab';

type Browsing = TabProps<'Home' | 'Search'>;

/** The filters, search and sort of the screen that this is called in. */
export function useChoices(): [Choices, ChangeChoices] {
  const navigation = useNavigation<Browsing['navigation']>();
  const { params } = useRoute<Browsing['route']>();
  const change = useCallback<ChangeChoices>(choices => navigation.setParams(writeChoices(choices)), [navigation]);
  return [useMemo(() => readChoices(params), [params]), change];
}

/** Goes to Home from a screen above the tabs, with these choices and no others. */
export function useBrowseWith(): (choices?: Partial<Choices>) => void {
  const openTab = useOpenTab();
  return (choices = {}) => openTab({ screen: 'Home', params: writeChoices({ ...readChoices(), ...choices }) });
}
