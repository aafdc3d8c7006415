import type { SizeAlert } from '@outgrown/rules/api/alerts';
import { useChoices } from '../../hooks/useChoices';
import { usePairResults, type PairResults } from '../../hooks/usePairResults';
import { useSizeAlerts } from '../../hooks/useSizeAlerts';
import type { ChangeChoices, Choices } from '../../utils/choices';

/** What the parts of Home and Search share. It is read once, so that a part coming into view makes no request. */
export interface Browsing {
  choices: Choices;
  change: ChangeChoices;
  results: PairResults;
  /** Undefined until they are known. */
  savedSizes: SizeAlert[] | undefined;
}

export function useBrowsing(): Browsing {
  const [choices, change] = useChoices();
  return { choices, change, results: usePairResults(choices), savedSizes: useSizeAlerts().data };
}
