import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { version as appVersion } from '../../package.json';
import { fatalErrorsToken, formSessionsToken } from '../application/sharedTokens';
import { crashLogToken } from '../features/crash-reports';
import { useService } from '../hooks';

// eslint-disable-next-line lingui/no-unlocalized-strings -- A crash report is read by developers.
const environment = `Triplicate ${appVersion} on ${Platform.OS} ${Platform.Version}`;

/**
 * Returns a function that saves pending edits and then records the crash, and subscribes it to
 * fatal errors. The function never rejects.
 */
export function useCrashHandler(): (error: unknown, isFatal: boolean) => Promise<void> {
  const fatalErrors = useService(fatalErrorsToken);
  const sessions = useService(formSessionsToken);
  const crashLog = useService(crashLogToken);

  const handleCrash = useCallback(
    async (error: unknown, isFatal: boolean) => {
      await sessions.flushChanges();
      await crashLog.recordCrash(error, { environment, isFatal }).catch(() => undefined);
    },
    [crashLog, sessions],
  );
  useEffect(
    () => fatalErrors.subscribe(error => handleCrash(error, true)),
    [fatalErrors, handleCrash],
  );
  return handleCrash;
}
