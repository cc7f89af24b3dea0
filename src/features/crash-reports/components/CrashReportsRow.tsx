import Bug from 'lucide-react-native/icons/bug';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../components';
import { countText } from '../../../domain/services/text';
import { useStack } from '../../../navigation';
import { useCrashLogState, type CrashLogState } from '../hooks/useCrashLogState';

function summarizeState({ isEnabled, reports }: CrashLogState): string {
  if (!isEnabled) {
    return 'Off';
  }
  return reports.length > 0 ? `On · ${countText(reports.length, 'report')}` : 'On · No crashes';
}

/** The row on the Settings tab. */
export function CrashReportsRow(): ReactElement {
  const stack = useStack();
  const { data: state } = useCrashLogState();
  return (
    <LinkRow
      icon={Bug}
      label="Crash reports"
      value={state && summarizeState(state)}
      onPress={() => stack.navigate('CrashReports')}
    />
  );
}
