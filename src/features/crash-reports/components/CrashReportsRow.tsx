import { msg, plural } from '@lingui/core/macro';
import Bug from 'lucide-react-native/icons/bug';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../components';
import type { Locale } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';
import { useCrashLogState, type CrashLogState } from '../hooks/useCrashLogState';

function summarizeState({ isEnabled, reports }: CrashLogState, { t }: Locale): string {
  if (!isEnabled) {
    return t(msg`Off`);
  }
  const reportCount = reports.length;
  return reportCount > 0
    ? t(msg`${plural(reportCount, { one: 'On · # report', other: 'On · # reports' })}`)
    : t(msg`On · No crashes`);
}

/** The row on the Settings tab. */
export function CrashReportsRow(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const { data: state } = useCrashLogState();
  return (
    <LinkRow
      icon={Bug}
      label={t(msg`Crash reports`)}
      value={state && summarizeState(state, locale)}
      onPress={() => stack.navigate('CrashReports')}
    />
  );
}
