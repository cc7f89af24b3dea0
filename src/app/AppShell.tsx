import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, EaselStage } from '../components';
import { UnsavedBanner } from '../features/forms';
import { CrashBoundary } from './CrashBoundary';
import { ScreenLocaleProvider } from './ScreenLocaleProvider';
import { ScreenStack } from './ScreenStack';
import { useCrashHandler } from './useCrashHandler';
import { useMaintenanceTasks } from './useMaintenanceTasks';

/** The navigator, and the parts that stay mounted when it crashes. */
export function AppShell(): ReactElement {
  const handleCrash = useCrashHandler();
  useMaintenanceTasks();
  return (
    <>
      <EaselStage />
      <View className="flex-1 bg-background">
        <ScreenLocaleProvider>
          <UnsavedBanner />
          {/* Measures again, since the banner takes the top inset while it shows. */}
          <SafeAreaProvider>
            <CrashBoundary onCrash={error => handleCrash(error, false)}>
              <DialogHost>
                <ScreenStack />
              </DialogHost>
            </CrashBoundary>
          </SafeAreaProvider>
        </ScreenLocaleProvider>
      </View>
    </>
  );
}
