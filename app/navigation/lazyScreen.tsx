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

let later: Later | undefined;

export const loadLater = async (): Promise<Later> => (later = await import('./laterScreens'));

export function laterScreen<Name extends keyof Later>(name: Name): Later[Name] {
  const Lazy = lazyScreen(loadLater, name) as ComponentType;

  return function LaterScreen(props: object): ReactElement {
    // `lazy` would flash its spinner on each screen's first visit, even with the code already here.
    const [Loaded] = useState(() => later?.[name] as ComponentType | undefined);
    return <CrashBoundary>{Loaded ? <Loaded {...props} /> : <Lazy {...props} />}</CrashBoundary>;
  } as Later[Name];
}
