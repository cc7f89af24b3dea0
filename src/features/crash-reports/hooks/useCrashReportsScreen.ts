import { useAskUser, useAttempt } from '../../../components';
import { countText } from '../../../domain/services/text';
import { useService, type Loadable } from '../../../hooks';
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
  const stack = useStack();
  const crashLog = useService(crashLogToken);
  const state = useCrashLogState();
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const reportCount = state.data?.reports.length ?? 0;

  const confirmDeletion = (): Promise<boolean> =>
    ask({
      title: 'Turn off crash reports?',
      message: `This deletes ${countText(reportCount, 'report')} from this device.`,
      yes: 'Turn off',
      destructive: true,
    });

  return {
    state,
    setEnabled: async isEnabled => {
      if (isEnabled || reportCount === 0 || (await confirmDeletion())) {
        await attempt('Could not save', () => crashLog.setEnabled(isEnabled));
      }
    },
    shareReports: () => attempt('Could not share', () => crashLog.shareReports()),
    goBack: stack.goBack,
  };
}
