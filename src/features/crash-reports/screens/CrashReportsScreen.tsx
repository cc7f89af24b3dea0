import { msg } from '@lingui/core/macro';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import {
  ActionBar,
  DetailHeading,
  Panel,
  PushButton,
  ScreenFrame,
  ScrollBody,
  TickRow,
  WhenLoaded,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { CrashReportList } from '../components/CrashReportList';
import { maxReportCount } from '../domain/CrashReport';
import { useCrashReportsScreen } from '../hooks/useCrashReportsScreen';

export function CrashReportsScreen(): ReactElement {
  const { t } = useLocale();
  const model = useCrashReportsScreen();
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`Crash reports`)} onBack={model.goBack} />
      <WhenLoaded source={model.state} errorTitle={t(msg`Could not open the crash reports`)}>
        {({ isEnabled, reports }) => (
          <>
            <ScrollBody>
              <Panel>
                <TickRow
                  label={t(msg`Keep crash reports`)}
                  hint={t(
                    msg`The last ${maxReportCount} stay on this device unless you share them. They hold nothing from your forms.`,
                  )}
                  on={isEnabled}
                  onChange={model.setEnabled}
                />
              </Panel>
              {isEnabled && <CrashReportList reports={reports} />}
            </ScrollBody>
            {isEnabled && reports.length > 0 && (
              <ActionBar>
                <PushButton
                  label={t(msg`Share reports`)}
                  icon={Share}
                  className="grow"
                  onPress={model.shareReports}
                />
              </ActionBar>
            )}
          </>
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
