import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { OptionRow } from '../../components/OptionRow';
import { makeStyles } from '../../contexts/theme';
import { useAlertFor } from '../../hooks/useSizeAlerts';
import { covers, wishesOf } from '../../utils/alertWishes';
import { NO_FILTERS } from '../../utils/choices';
import { wayOutLabel } from '../../utils/choiceWords';
import { fitPhrase } from '../../utils/pairWords';
import { showToast } from '../../utils/toast';
import { SavedSizeSheet } from '../sizes/SavedSizeSheet';
import type { Browsing } from './useBrowsing';

/** In place of an empty grid: an alert for what was wanted, then the nearest choices that do have pairs. */
export function NoMatch({ choices, change, results, savedSizes }: Browsing): ReactElement {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  const navigation = useNavigation();
  const alertFor = useAlertFor();
  const [adding, setAdding] = useState(false);
  if (results.outdated) return <Loading />;

  const { wishes, width, brand } = wishesOf(choices, results.understood);
  const alerted = wishes.length > 0 && wishes.every(wish => savedSizes?.some(alert => alert.enabled && covers(alert, wish)));
  const sizes = wishes.map(fitPhrase).join(t('empty.or'));
  const confirm = (): void => showToast({ tone: 'success', message: t('empty.alertSet') });

  const action: ButtonProps = alerted
    ? { label: t('empty.manage'), variant: 'secondary', onPress: () => navigation.navigate('SizeAlerts') }
    : {
        label: t('empty.setAlert'),
        icon: 'notifications-none',
        busy: alertFor.isPending,
        onPress: () => (wishes.length > 0 ? alertFor.mutate(wishes, { onSuccess: confirm }) : setAdding(true)),
      };

  return (
    <View style={styles.column}>
      <EmptyState
        icon={alerted ? 'notifications-active' : 'search-off'}
        title={alerted ? t('empty.alertOnTitle') : t('empty.title')}
        hint={sizes ? t('empty.hintFor', { wish: brand ? t('empty.wishBrand', { sizes, brand }) : sizes }) : t('empty.hint')}
        action={action}
        compact={results.waysOut.length > 0}
      />
      {results.waysOut.length > 0 && (
        <Card title={t('empty.nearest')} style={styles.ways}>
          {results.waysOut.map(way => (
            <OptionRow
              key={wayOutLabel(way)}
              icon="arrow-forward"
              label={wayOutLabel(way)}
              onPress={() => change({ ...NO_FILTERS, child: choices.child, q: '', ...way.filters })}
            />
          ))}
        </Card>
      )}
      {adding && <SavedSizeSheet start={{ width, brand }} onSaved={confirm} onClose={() => setAdding(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  ways: { gap: 0, margin: space.xs, paddingBottom: space.sm },
}));
