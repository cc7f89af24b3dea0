import type { FatalErrorSource } from '../../application/ports/FatalErrorSource';

const listenerTimeoutMs = 2000;

/** Wraps React Native's global error handler, which terminates a release build on a fatal error. */
export const deviceFatalErrors: FatalErrorSource = {
  subscribe(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(async (error, isFatal) => {
      if (isFatal) {
        await Promise.race([
          Promise.allSettled([listener(error)]),
          new Promise<void>(resolve => setTimeout(resolve, listenerTimeoutMs)),
        ]);
      }
      previousHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
