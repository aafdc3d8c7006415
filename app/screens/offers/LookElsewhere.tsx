import { sizeKey, type Size } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useBrowseWith } from '../../hooks/useChoices';
import { sizePhrase } from '../../utils/pairWords';

/** For a buyer whose deal fell through: the child still needs shoes in this size. */
export function LookElsewhere({ size }: { size: Size }): ReactElement {
  const { t } = useTranslation('offers');
  const browseWith = useBrowseWith();
  return <Button label={t('next.browse', { size: sizePhrase(size) })} onPress={() => browseWith({ size: [sizeKey(size)] })} />;
}
