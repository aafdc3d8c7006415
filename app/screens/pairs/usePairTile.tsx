import type { PairCard } from '@outgrown/rules/api/listings';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { PairTile } from '../../components/PairTile';
import { useHearts, type Hearts } from '../../hooks/useSaves';
import { useMyId } from '../../hooks/useSession';

export interface TileEvents {
  onOpened?: () => void;
  onUnsaved?: (undo: () => void) => void;
}

/** Gives a function that draws a pair's card, wired to its listing and its heart. The card's props stay the same between renders. */
export function usePairTile(events: TileEvents = {}): (pair: PairCard) => ReactElement {
  const navigation = useNavigation();
  const myId = useMyId();
  const { savedIds, setSaved } = useHearts();
  const latest = useRef(events);
  useEffect(() => {
    latest.current = events;
  });

  const open = useCallback(
    (id: string) => {
      // The second of two quick taps finds this screen already covered.
      if (!navigation.isFocused()) return;
      latest.current.onOpened?.();
      navigation.dispatch(StackActions.push('Listing', { id }));
    },
    [navigation]
  );
  const save = useCallback<Hearts['setSaved']>(
    (id, saved) => {
      setSaved(id, saved);
      if (!saved) latest.current.onUnsaved?.(() => setSaved(id, true));
    },
    [setSaved]
  );

  return useCallback(
    pair => <PairTile pair={pair} saved={savedIds.has(pair.id)} own={pair.seller_id === myId} onOpen={open} onSave={save} />,
    [savedIds, myId, open, save]
  );
}
