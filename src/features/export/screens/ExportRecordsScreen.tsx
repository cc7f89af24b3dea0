import { msg } from '@lingui/core/macro';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import {
  ActionBar,
  DateRangeField,
  DetailHeading,
  Panel,
  ProgressOverlay,
  PushButton,
  ScreenFrame,
  ScrollBody,
  TickRow,
  TitledGroup,
  Txt,
  WhenLoaded,
} from '../../../components';
import type { DatePreset } from '../../../domain/services/dateRange';
import { formatFormCount } from '../../../domain/services/recordCounts';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { ProjectScopeGroup, TypeScopeGroup } from '../components/ScopeGroups';
import { useExportScreen } from '../hooks/useExportScreen';

const datePresets: DatePreset[] = ['anyDate', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'];

export function ExportRecordsScreen({ route }: RouteProps<'ExportRecords'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = useExportScreen(route.params.projectId);
  const { scope, changeScope } = model;
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`Export records`)} onBack={model.goBack} />
      <WhenLoaded source={model.page} errorTitle={t(msg`Could not open your forms`)}>
        {({ rows, ...options }) => (
          <>
            <ScrollBody>
              <Txt variant="small" tone="muted" className="px-1">
                {t(
                  msg`You get one zip with a PDF of each form, its attachments, and an index for Excel.`,
                )}
              </Txt>
              <TitledGroup title={t(msg`Dates`)}>
                <DateRangeField
                  presets={datePresets}
                  value={scope.dates}
                  onChange={dates => changeScope({ dates })}
                />
              </TitledGroup>
              <TypeScopeGroup scope={scope} options={options} onChange={changeScope} />
              <ProjectScopeGroup scope={scope} options={options} onChange={changeScope} />
              <Panel>
                <TickRow
                  label={t(msg`Include drafts`)}
                  hint={t(
                    msg`A form that you change after exporting it takes its next revision number.`,
                  )}
                  on={scope.includesDrafts}
                  onChange={includesDrafts => changeScope({ includesDrafts })}
                />
              </Panel>
            </ScrollBody>
            <ActionBar>
              <PushButton
                label={
                  rows.length > 0
                    ? t(msg`Export ${{ formCount: formatFormCount(rows.length, locale) }}`)
                    : t(msg`No forms to export`)
                }
                icon={FileArchive}
                className="grow"
                disabled={rows.length === 0}
                onPress={() => model.exportRows(rows)}
              />
            </ActionBar>
          </>
        )}
      </WhenLoaded>
      {model.progress !== undefined && (
        <ProgressOverlay
          label={t(msg`Making the PDFs…`)}
          done={model.progress}
          onCancel={model.cancelExport}
        />
      )}
    </ScreenFrame>
  );
}
