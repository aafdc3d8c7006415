import debounce from 'lodash.debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ChangeChoices } from '../utils/choices';

const PAUSE_MS = 250;

export interface SearchText {
  text: string;
  type: (text: string) => void;
  /** Searches for this text without waiting for a pause. */
  search: (text: string) => void;
}

/** The field keeps its own text and hands it on after a pause. It takes `q` back only when something else has changed it. */
export function useSearchText(q: string, change: ChangeChoices): SearchText {
  const [text, setText] = useState(q);
  const handedOn = useRef(q);
  const handOn = useMemo(
    () =>
      debounce((typed: string) => {
        handedOn.current = typed;
        change({ q: typed });
      }, PAUSE_MS),
    [change]
  );

  useEffect(() => {
    if (q === handedOn.current) return;
    handOn.cancel();
    handedOn.current = q;
    setText(q);
  }, [q, handOn]);
  useEffect(() => () => handOn.cancel(), [handOn]);

  const type = (typed: string): void => {
    setText(typed);
    handOn(typed);
  };
  return {
    text,
    type,
    search: typed => {
      type(typed);
      handOn.flush();
    },
  };
}
