import './locales/i18n';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { ToastHost } from './components/ToastHost';
import { ServerData } from './contexts/ServerData';
import { Entrance } from './navigation/Entrance';

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* Every screen starts with the header, which is dark in both themes. */}
      <StatusBar style="light" />
      <CrashBoundary>
        <ServerData>
          <Entrance />
        </ServerData>
      </CrashBoundary>
      <ToastHost />
    </SafeAreaProvider>
  );
}
