import { msg, plural } from '@lingui/core/macro';
import { useAskUser, useAttempt } from '../../../components';
import { useLocale, useService, type Loadable } from '../../../hooks';
import { crashLogToken } from '../application/CrashLog';
import { useStack } from '../../../navigation';
import { useCrashLogState, type CrashLogState } from './useCrashLogState';

export interface CrashReportsModel {
  state: Loadable<CrashLogState>;
  setEnabled(isEnabled: boolean): void;
  shareReports(): void;
  goBack(): void;
}

export function useCrashReportsScreen(): CrashReportsModel {
  const { t } = useLocale();
  const stack = useStack();
  const crashLog = useService(crashLogToken);
  const state = useCrashLogState();
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const reportCount = state.data?.reports.length ?? 0;

  const confirmDeletion = (): Promise<boolean> =>
    ask({
      title: t(msg`Turn off crash reports?`),
      message: t(
        msg`${plural(reportCount, { one: 'This deletes # report from this device.', other: 'This deletes # reports from this device.' })}`,
      ),
      yes: t(msg`Turn off`),
      destructive: true,
    });

  return {
    state,
    setEnabled: async isEnabled => {
      if (isEnabled || reportCount === 0 || (await confirmDeletion())) {
        await attempt(t(msg`Could not save`), () => crashLog.setEnabled(isEnabled));
      }
    },
    shareReports: () => attempt(t(msg`Could not share`), () => crashLog.shareReports()),
    goBack: stack.goBack,
  };
}
