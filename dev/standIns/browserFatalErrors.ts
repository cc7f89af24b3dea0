import type { FatalErrorSource } from '../../src/application/ports/FatalErrorSource';

/** Reports the window's uncaught errors, which on a phone would terminate the app. */
export const browserFatalErrors: FatalErrorSource = {
  subscribe(listener) {
    const forwardError = (event: ErrorEvent): Promise<void> => listener(event.error);
    window.addEventListener('error', forwardError);
    return () => window.removeEventListener('error', forwardError);
  },
};
