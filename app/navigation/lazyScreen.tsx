import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { Loading } from '../components/Loading';

/** A screen whose code is fetched on first use. If that fails, "Try again" fetches it again. */
export function lazyScreen<Module, Name extends keyof Module>(load: () => Promise<Module>, name: Name): Module[Name] {
  // `lazy` remembers a failure for good, so a retry needs a new one.
  const attempt = (): ComponentType => lazy(async () => ({ default: (await load())[name] as ComponentType }));
  let Latest = attempt();

  return function LazyScreen(props: object): ReactElement {
    const [Loaded, setLoaded] = useState(() => Latest);
    return (
      <CrashBoundary onRetry={() => setLoaded(() => (Latest = attempt()))}>
        <Suspense fallback={<Loading />}>
          <Loaded {...props} />
        </Suspense>
      </CrashBoundary>
    );
  } as Module[Name];
}

type Later = typeof import('./laterScreens');

export const loadLater = (): Promise<Later> => import('./laterScreens');
export const laterScreen = <Name extends keyof Later>(name: Name): Later[Name] => lazyScreen(loadLater, name);
