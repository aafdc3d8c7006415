import type { Negotiation, OfferStep } from '@outgrown/rules/api/offers';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import { useNow } from '../../hooks/useNow';
import { momentText } from '../../utils/moments';
import { newestStep, stepHeadline } from '../../utils/offerWords';

/** Every offer and counter, oldest first: the viewer's on the right. */
export function Thread({ negotiation }: { negotiation: Negotiation }): ReactElement {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  const now = useNow(60_000);
  const { history, your_side, other_person } = negotiation;
  const name = other_person.display_name;
  const newest = newestStep(negotiation);
  const stands = newest.status === 'pending' || newest.status === 'accepted';
  const accepter = newest.automatic ? 'automatically' : newest.from_role === your_side ? 'them' : 'you';

  const bubble = (step: OfferStep): ReactElement => {
    const mine = step.from_role === your_side;
    const current = step.id === newest.id;
    return (
      <View key={step.id} role="listitem" style={[styles.step, mine && styles.right]}>
        {!mine && <Avatar user={other_person} size={32} />}
        <View accessible style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <Text variant="small">{stepHeadline(step, your_side, name)}</Text>
          <Text
            variant={current ? 'display' : 'heading'}
            color={current && stands ? 'primary' : 'quiet'}
            style={!current && styles.replaced}
          >
            {dollars(step.amount_cents)}
          </Text>
          <Text variant="caption" color="quiet">
            {momentText(step.created_at, now)}
          </Text>
        </View>
      </View>
    );
  };

  return (
    <View role="list" aria-label={t('thread.label')} style={styles.thread}>
      {history.map(bubble)}
      {!!newest.accepted_at && (
        <Text role="listitem" variant="small" color="quiet" center>
          {t(`thread.accepted.${accepter}`, { name, when: momentText(newest.accepted_at, now) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  thread: { flexGrow: 1, gap: space.sm },
  step: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  right: { justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    minWidth: 148,
    maxWidth: '78%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.lg,
  },
  mine: { borderBottomRightRadius: radius.sm, backgroundColor: colors.tint },
  theirs: { borderBottomLeftRadius: radius.sm, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  replaced: { textDecorationLine: 'line-through' },
}));
