import type { ReactElement } from 'react';
import { Loading } from '../components/Loading';
import { useSessionStage } from '../hooks/useSession';
import { laterScreen, lazyScreen } from './lazyScreen';
import { Marketplace } from './Marketplace';
import { SupportEntrance } from './SupportEntrance';

const Welcome = lazyScreen(() => import('../screens/WelcomeScreen'), 'WelcomeScreen');
const Onboarding = laterScreen('OnboardingScreen');

/** The navigator mounts last, so the link that opened the app is still unread after sign-in and Onboarding. */
export function Entrance(): ReactElement {
  const stage = useSessionStage();

  if (stage === 'restoring') return <Loading />;
  if (stage === 'signedOut') return <Welcome />;
  if (SupportEntrance) return <SupportEntrance />;
  return stage === 'onboarding' ? <Onboarding /> : <Marketplace />;
}
