import { msg } from '@lingui/core/macro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlankSlate, IconRow, TitledGroup } from '../../../components';
import { formatTimestampWithOffset } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import type { CrashReport } from '../domain/CrashReport';

export function CrashReportList({ reports }: { reports: CrashReport[] }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  if (reports.length === 0) {
    return (
      <BlankSlate
        icon={ShieldCheck}
        title={t(msg`No crashes`)}
        text={t(msg`If Triplicate ever stops working, the report will be here for you to share.`)}
      />
    );
  }
  return (
    <TitledGroup title={t(msg`Recent crashes`)}>
      {reports.map(report => (
        <View key={report.id} testID="crash-report">
          <IconRow
            icon={TriangleAlert}
            alarm
            label={report.isFatal ? t(msg`The app closed`) : t(msg`A screen stopped`)}
            value={formatTimestampWithOffset(report.occurredAt, locale)}
          />
        </View>
      ))}
    </TitledGroup>
  );
}
