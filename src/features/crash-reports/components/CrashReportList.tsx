import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlankSlate, IconRow, TitledGroup } from '../../../components';
import { stampText } from '../../../domain/services/calendar';
import type { CrashReport } from '../domain/CrashReport';

export function CrashReportList({ reports }: { reports: CrashReport[] }): ReactElement {
  if (reports.length === 0) {
    return (
      <BlankSlate
        icon={ShieldCheck}
        title="No crashes"
        text="If Triplicate ever stops working, the report will be here for you to share."
      />
    );
  }
  return (
    <TitledGroup title="Recent crashes">
      {reports.map(report => (
        <View key={report.id} testID="crash-report">
          <IconRow
            icon={TriangleAlert}
            alarm
            label={report.isFatal ? 'The app closed' : 'A screen stopped'}
            value={stampText(report.occurredAt)}
          />
        </View>
      ))}
    </TitledGroup>
  );
}
