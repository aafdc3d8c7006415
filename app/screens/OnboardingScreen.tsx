import { isNeutralName } from '@outgrown/rules/text';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFinishOnboarding } from '../hooks/useAccount';
import { useAddressForm } from '../hooks/useAddressForm';
import { useMe } from '../hooks/useMe';
import { useNameForm } from '../hooks/useNameForm';
import { AddressStep } from './onboarding/AddressStep';
import { NameStep } from './onboarding/NameStep';
import { SizesStep } from './onboarding/SizesStep';

const TOTAL = 3;

/** Each step saves its own answer, so skipping the rest loses nothing. The forms live here, so going back loses nothing either. */
export function OnboardingScreen(): ReactElement {
  const finish = useFinishOnboarding();
  const [number, setNumber] = useState(1);
  const skipAll = (): void => finish.mutate();
  const next = number < TOTAL ? (): void => setNumber(number + 1) : skipAll;
  const back = number > 1 ? (): void => setNumber(number - 1) : undefined;
  const savedName = useMe().data?.display_name ?? '';
  const name = useNameForm(isNeutralName(savedName) ? '' : savedName, next);
  const address = useAddressForm(undefined, skipAll);

  // Onboarding comes before the navigator, which would otherwise answer Android's Back.
  useEffect(() => {
    if (Platform.OS !== 'android' || !back) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  });

  const place = { number, total: TOTAL, next, back, skipAll };
  if (number === 1) return <NameStep place={place} {...name} />;
  return number === 2 ? <SizesStep place={place} /> : <AddressStep place={place} {...address} />;
}
