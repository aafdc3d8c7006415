import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';

export interface StepProps {
  place: { number: number; total: number; next: () => void; back: (() => void) | undefined; skipAll: () => void };
}

interface StepFrameProps extends StepProps {
  title: string;
  hint: string;
  action: ButtonProps;
  error?: unknown;
}

export function StepFrame({ place, title, hint, action, error, children }: PropsWithChildren<StepFrameProps>): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { number, total } = place;

  const skip = <HeaderButton label={t('onboarding.skip')} onPress={place.skipAll} />;
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button {...action} />
    </>
  );

  return (
    <Screen header={<Header title={t('onboarding.title')} onBack={place.back} right={skip} />} footer={footer}>
      <View accessible role="img" aria-label={t('onboarding.step', { number, total })} style={styles.dots}>
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.dot, index < number && styles.reached]}>
            <Text variant="small" bold color={index < number ? 'onPrimary' : 'quiet'} allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="display" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="quiet">{hint}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  dots: { flexDirection: 'row', gap: space.sm, paddingTop: space.sm },
  dot: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.primary },
  words: { gap: space.xs },
}));
