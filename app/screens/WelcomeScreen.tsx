import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../assets/mark.png';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Checkbox } from '../components/Checkbox';
import { FieldError } from '../components/FieldError';
import { Icon } from '../components/Icon';
import { Loading } from '../components/Loading';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { makeStyles } from '../contexts/theme';
import { useSignIn } from '../hooks/useSignIn';
import { ApiError } from '../utils/ApiError';

const PROMISES = [
  { name: 'size', icon: 'straighten' },
  { name: 'keep', icon: 'savings' },
  { name: 'protected', icon: 'verified-user' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { attempt, expired, handingOver } = useSignIn();
  const [confirmed, setConfirmed] = useState(false);
  const [pressed, setPressed] = useState(false);
  if (handingOver) return <Loading />;

  const signIn = (): void => {
    setPressed(true);
    if (confirmed) attempt.mutate(confirmed);
  };
  const failure = attempt.error && (attempt.error instanceof ApiError ? attempt.error.message : t('welcome.failed'));

  const footer = (
    <>
      {failure ? <Banner tone="error" message={failure} /> : expired && <Banner message={t('welcome.expired')} />}
      <Checkbox label={t('welcome.confirm')} checked={confirmed} onChange={setConfirmed} />
      <FieldError message={pressed && !confirmed ? t('welcome.mustConfirm') : null} />
      <Button label={failure ? t('common:retry') : t('welcome.signIn')} busy={attempt.isPending} onPress={signIn} />
    </>
  );

  return (
    <Screen header={<View style={[styles.statusBar, { height: top }]} />} footer={footer} offlineBanner={false} contentStyle={styles.page}>
      <View style={styles.hero}>
        <Image source={mark} alt="" accessibilityLabel="" contentFit="contain" style={styles.mark} />
        <Text variant="hero" color="onHeader" role="heading" center>
          {t('common:appName')}
        </Text>
        <Text color="onHeader" center>
          {t('welcome.tagline')}
        </Text>
      </View>
      <View tabIndex={0} style={styles.promises}>
        {PROMISES.map(({ name, icon }) => (
          <View key={name} style={styles.promise}>
            <View style={styles.tile}>
              <Icon name={icon} color="primary" />
            </View>
            <View style={styles.words}>
              <Text bold>{t(`welcome.${name}.title`)}</Text>
              <Text variant="small" color="quiet">
                {t(`welcome.${name}.hint`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  statusBar: { backgroundColor: colors.header },
  page: { maxWidth: '100%', paddingHorizontal: 0, paddingTop: 0, gap: space.lg },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.lg, backgroundColor: colors.header },
  mark: { width: 132, height: 124 },
  promises: { alignSelf: 'center', width: '100%', maxWidth: size.readable, gap: space.md, paddingHorizontal: space.md },
  promise: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { padding: space.sm + space.xs, borderRadius: radius.lg, backgroundColor: colors.tint },
  words: { flex: 1 },
}));
