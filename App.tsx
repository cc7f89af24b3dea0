import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenStack } from './src/app/ScreenStack';
import { ServiceRoot } from './src/app/ServiceRoot';
import { DialogHost, EaselStage } from './src/components';
import { UnsavedBanner } from './src/features/forms';
import type { AppPorts } from './src/infrastructure/AppPorts';
import { ThemeScope } from './src/theme';

export function App({ ports }: { ports: AppPorts }): ReactElement {
  return (
    <ServiceRoot ports={ports}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeScope>
            <EaselStage />
            <View className="flex-1 bg-background">
              <UnsavedBanner />
              {/* Measures again, since the banner takes the top inset while it shows. */}
              <SafeAreaProvider>
                <DialogHost>
                  <ScreenStack />
                </DialogHost>
              </SafeAreaProvider>
            </View>
          </ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServiceRoot>
  );
}
