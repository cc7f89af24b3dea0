import { msg } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  ActionBar,
  BlankSlate,
  DetailHeading,
  PushButton,
  ScreenFrame,
  TileList,
  WhenLoaded,
} from '../../../components';
import type { Message } from '../../../domain/locale';
import { formatProjectName } from '../../../domain/services/listing';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { ProjectMenu } from '../../projects';
import { DayHeading } from '../components/DayHeading';
import { FormTile } from '../components/FormTile';
import { buildListChoices } from '../components/ListMenu';
import { ProjectSummaryPanel } from '../components/ProjectSummaryPanel';
import { SelectionFooter, SelectionHeading } from '../components/SelectionBars';
import type { FormSubset } from '../domain/projectOverview';
import { useProjectForms } from '../hooks/useProjectForms';

const emptyMessages: Record<FormSubset, Message> = {
  all: msg`No forms on this project yet. Tap New form to start one.`,
  unsent: msg`Every form on this project has been sent.`,
  awaiting: msg`No sent RFI is waiting for an answer.`,
};

/** `notice` is another feature's card, shown above the rows. */
export function ProjectFormsScreen({
  route,
  notice,
}: RouteProps<'ProjectForms'> & { notice: ReactElement }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = useProjectForms(route.params.projectId);
  const { selection } = model;
  const hasForms = Boolean(model.page.data?.subsets.all.length);
  const loadedProject = model.page.data?.project;
  return (
    <ScreenFrame>
      {selection.selectedIds ? (
        <SelectionHeading selection={selection} className="border-b border-border py-1.5" />
      ) : (
        <DetailHeading
          title={loadedProject ? formatProjectName(loadedProject, locale) : t(msg`Project`)}
          onBack={model.goBack}
          trailing={
            loadedProject && (
              <ProjectMenu
                project={loadedProject}
                leadingChoices={hasForms ? buildListChoices(model, locale) : []}
              />
            )
          }
        />
      )}
      <WhenLoaded source={model.page} errorTitle={t(msg`Could not open this project`)}>
        {({ project, subsets }) => (
          <>
            <TileList
              items={model.items}
              keyOf={item => ('day' in item ? item.day : item.id)}
              kindOf={item => ('day' in item ? 'heading' : 'form')}
              render={item =>
                'day' in item ? (
                  <DayHeading {...item} today={model.today} />
                ) : (
                  <FormTile
                    row={item}
                    today={model.today}
                    hideDate
                    isSelected={selection.selectedIds?.has(item.id)}
                    onOpen={model.openForm}
                    onToggle={selection.toggleForm}
                  />
                )
              }
              header={
                <>
                  <ProjectSummaryPanel
                    project={project}
                    subsets={subsets}
                    selectedSubset={model.subset}
                    onSelectSubset={model.selectSubset}
                  />
                  {notice}
                </>
              }
              empty={
                <BlankSlate icon={Files} text={t(emptyMessages[hasForms ? model.subset : 'all'])} />
              }
            />
            {!selection.selectedIds && (
              <ActionBar>
                {hasForms && (
                  <PushButton
                    stacked
                    label={t(msg`Share register`)}
                    icon={FileSpreadsheet}
                    look="tinted"
                    className="grow"
                    busy={model.isSharing}
                    onPress={model.shareRegister}
                  />
                )}
                <PushButton
                  stacked={hasForms}
                  label={t(msg`New form`)}
                  icon={Plus}
                  className="grow-[2]"
                  onPress={model.startForm}
                />
              </ActionBar>
            )}
          </>
        )}
      </WhenLoaded>
      {selection.selectedIds && <SelectionFooter selection={selection} />}
    </ScreenFrame>
  );
}
