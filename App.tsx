import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/app/AppShell';
import { ServiceRoot } from './src/app/ServiceRoot';
import type { AppPorts } from './src/infrastructure/AppPorts';
import { ThemeScope } from './src/theme';

export function App({ ports }: { ports: AppPorts }): ReactElement {
  return (
    <ServiceRoot ports={ports}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeScope>
            <AppShell />
          </ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServiceRoot>
  );
}
