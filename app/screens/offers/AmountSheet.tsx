import type { PairCard } from '@outgrown/rules/api/listings';
import { amountText, readAmount } from '@outgrown/rules/money';
import { OFFER_HOURS, offerAmountProblem, type Answered } from '@outgrown/rules/offers';
import type { Side } from '@outgrown/rules/states';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/FormSheet';
import { IconNote } from '../../components/IconNote';
import { MoneyField } from '../../components/MoneyField';
import { PriceGuideNote } from '../../components/PriceGuideNote';
import { Text } from '../../components/Text';
import { useOnline } from '../../contexts/online';
import { usePriceGuide } from '../../hooks/usePriceGuide';
import { ApiError } from '../../utils/ApiError';
import type { Suggestion } from '../../utils/offerSuggestions';
import { takeHomeText } from '../../utils/offerWords';
import { OfferedPair } from './OfferedPair';
import { SuggestionChips } from './SuggestionChips';

interface AmountSheetProps {
  title: string;
  pair: PairCard;
  side: Side;
  /** The offer being countered, if any. */
  answered?: Answered;
  hint: string;
  suggestions: Suggestion[];
  /** Above the send button. */
  notice?: ReactNode;
  sending: { isPending: boolean; isSuccess: boolean; error: Error | null; reset: () => void };
  onSend: (cents: number) => void;
  onClose: () => void;
}

/** Asks for the amount of an offer or a counter. Open for as long as it is mounted. */
export function AmountSheet(props: PropsWithChildren<AmountSheetProps>): ReactElement {
  const { title, pair, side, answered, hint, suggestions, notice, sending, onSend, onClose, children } = props;
  const { t } = useTranslation('offers');
  const online = useOnline();
  const guide = usePriceGuide(pair);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);

  const amount = readAmount(typed);
  const problem = amount.cents === undefined ? amount.problem : offerAmountProblem(amount.cents, pair.price_cents, answered);
  const cents = problem ? undefined : amount.cents;
  const refusal = sending.error instanceof ApiError ? sending.error.fields.amount_cents : undefined;
  const kind = answered ? 'counter' : 'offer';
  // A suggested amount is one tap away, and a declined one is spent; neither is worth a question on closing.
  const unsent = typed.trim() !== '' && !sending.isSuccess && !suggestions.some(suggestion => suggestion.cents === cents);

  const type = (text: string): void => {
    setTyped(text);
    if (!sending.isPending) sending.reset();
  };
  const send = (): void => {
    setTried(true);
    if (cents !== undefined && !sending.isPending) onSend(cents);
  };

  const note = (
    <>
      {notice}
      {!online && <IconNote icon="cloud-off">{t('offline')}</IconNote>}
      <Text variant="small" color={cents === undefined ? 'quiet' : 'text'} bold={cents !== undefined} aria-live="polite" center>
        {cents === undefined ? t('amount.noFee') : takeHomeText(side, cents, pair.shipping_cents)}
      </Text>
    </>
  );

  return (
    <FormSheet
      title={title}
      submit={{ label: t(`amount.send.${kind}`), busy: sending.isPending, disabled: !online, onPress: send }}
      note={note}
      error={refusal ? null : sending.error}
      changed={unsent}
      onClose={onClose}
    >
      <OfferedPair pair={pair} side={side} />
      <MoneyField
        label={t(`amount.label.${kind}`)}
        hint={hint}
        error={(tried && problem) || refusal}
        value={typed}
        onChangeText={type}
        onSubmitEditing={send}
        returnKeyType="send"
      />
      <SuggestionChips suggestions={suggestions} chosen={cents} onChoose={chosen => type(amountText(chosen))} />
      <PriceGuideNote guide={guide} />
      <IconNote icon="schedule">{t(`amount.terms.${side}`, { hours: OFFER_HOURS })}</IconNote>
      {children}
    </FormSheet>
  );
}
