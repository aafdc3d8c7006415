import { useState, type ReactElement } from 'react';
import { useFinishOnboarding } from '../hooks/useAccount';
import { AddressStep } from './onboarding/AddressStep';
import { NameStep } from './onboarding/NameStep';
import { SizesStep } from './onboarding/SizesStep';

const STEPS = [NameStep, SizesStep, AddressStep];

/** Each step saves its own answer, so skipping the rest loses nothing. */
export function OnboardingScreen(): ReactElement {
  const finish = useFinishOnboarding();
  const [index, setIndex] = useState(0);
  const Step = STEPS[index] ?? NameStep;

  const place = {
    number: index + 1,
    total: STEPS.length,
    next: index + 1 < STEPS.length ? () => setIndex(index + 1) : () => finish.mutate(),
    skipAll: () => finish.mutate(),
  };
  return <Step place={place} />;
}
