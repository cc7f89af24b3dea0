import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlankSlate, GlyphTile, TitledGroup, Txt } from '../../../components';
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
        <View key={report.id} testID="crash-report" className="flex-row items-center gap-3">
          <GlyphTile icon={TriangleAlert} alarm />
          <View className="flex-1">
            <Txt variant="strong">{report.isFatal ? 'The app closed' : 'A screen stopped'}</Txt>
            <Txt variant="small" tone="muted">
              {stampText(report.occurredAt)}
            </Txt>
          </View>
        </View>
      ))}
    </TitledGroup>
  );
}
