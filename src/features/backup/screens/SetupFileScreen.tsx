import { msg } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import {
  ActionBar,
  Callout,
  DetailHeading,
  Panel,
  ProgressOverlay,
  PushButton,
  ScreenFrame,
  ScrollBody,
  TickRow,
  TitledGroup,
  WhenLoaded,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { PagedItems } from '../components/PagedItems';
import { useSetupFileScreen } from '../hooks/useSetupFileScreen';

export function SetupFileScreen(): ReactElement {
  const { t } = useLocale();
  const model = useSetupFileScreen();
  const { excludedProjects, progress } = model;
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`Set up another phone`)} onBack={model.goBack} />
      <WhenLoaded source={model.projects} errorTitle={t(msg`Could not open this page`)}>
        {projects => (
          <>
            <ScrollBody key={String(model.isCreated)}>
              {model.isCreated ? (
                <Callout
                  icon={CircleCheck}
                  tint="success"
                  text={t(
                    msg`On the other phone, open Settings, then Backup and restore, and tap Import a setup file.`,
                  )}
                />
              ) : (
                <Callout
                  icon={Info}
                  text={t(
                    msg`A setup file holds your company’s details, logo, taxes and checklists, and no forms. Send a newer one at any time to update a phone.`,
                  )}
                />
              )}
              <Panel>
                <TickRow
                  label={t(msg`Include prices and markup`)}
                  on={model.includesPrices}
                  onChange={model.setIncludesPrices}
                />
              </Panel>
              {projects.length > 0 && (
                <TitledGroup title={t(msg`Projects, with contacts and crews`)}>
                  <PagedItems
                    items={projects}
                    renderItem={({ id, name, jobNumber }) => (
                      <TickRow
                        key={id}
                        label={name}
                        hint={jobNumber}
                        on={!excludedProjects.ids.has(id)}
                        onChange={isTicked => excludedProjects.setIncluded(id, !isTicked)}
                      />
                    )}
                  />
                </TitledGroup>
              )}
            </ScrollBody>
            <ActionBar>
              <PushButton
                label={t(msg`Save`)}
                name={t(msg`Save setup file`)}
                icon={Download}
                look="tinted"
                className="grow"
                onPress={() => model.createSetupFile('save')}
              />
              <PushButton
                label={t(msg`Share`)}
                name={t(msg`Share setup file`)}
                icon={Share}
                className="grow"
                onPress={() => model.createSetupFile('share')}
              />
            </ActionBar>
          </>
        )}
      </WhenLoaded>
      {progress && <ProgressOverlay label={progress.label} done={progress.percent / 100} />}
    </ScreenFrame>
  );
}
