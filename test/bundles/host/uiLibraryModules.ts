import { createNoOpMethods, createConstantsModule } from './coreModules';
import type { DeviceSettings } from './DeviceSettings';

/** The modules of the libraries that only supply views and gestures. */
export function createUiLibraryModules(settings: DeviceSettings): Record<string, object> {
  const frame = { x: 0, y: 0, ...settings.windowSize };
  return {
    RNCSafeAreaContext: createConstantsModule({
      initialWindowMetrics: { frame, insets: settings.safeAreaInsets },
    }),
    RNGestureHandlerModule: {
      ...createNoOpMethods(
        'attachGestureHandler',
        'configureRelations',
        'createGestureHandler',
        'dropGestureHandler',
        'flushOperations',
        'setGestureHandlerConfig',
        'updateGestureHandlerConfig',
      ),
      getModuleId: () => 1,
      installUIRuntimeBindings: () => true,
    },
    RNSModule: {},
  };
}
