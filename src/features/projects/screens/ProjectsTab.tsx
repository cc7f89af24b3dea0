import { msg, plural } from '@lingui/core/macro';
import Archive from 'lucide-react-native/icons/archive';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import {
  BlankSlate,
  GroupHeading,
  LinkRow,
  ScreenFrame,
  TabHeading,
  TileList,
  WhenLoaded,
} from '../../../components';
import type { ProjectListing } from '../../../domain/entities/JobProject';
import type { Locale } from '../../../domain/locale';
import { formatProjectName } from '../../../domain/services/listing';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { useProjectsTab } from '../hooks/useProjectsTab';

function describeProject(
  { siteAddress, jobNumber, contactCount }: ProjectListing,
  { t }: Locale,
): string {
  const details = joinParts([
    jobNumber && t(msg`Job ${jobNumber}`),
    contactCount > 0 && t(msg`${plural(contactCount, { one: '# contact', other: '# contacts' })}`),
  ]);
  return joinParts([siteAddress, details], '\n');
}

export function ProjectsTab(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = useProjectsTab();
  return (
    <ScreenFrame tab>
      <TabHeading
        title={t(msg`Projects`)}
        subtitle={model.subtitle}
        add={{ name: t(msg`New project`), onPress: model.addProject }}
      />
      <WhenLoaded source={model.items} errorTitle={t(msg`Could not open your projects`)}>
        {items => (
          <TileList
            items={items}
            keyOf={item => item.id}
            kindOf={item => ('heading' in item ? 'heading' : 'project')}
            render={item =>
              'heading' in item ? (
                <GroupHeading title={item.heading} className="pt-3" />
              ) : (
                <LinkRow
                  icon={item.archived ? Archive : Building2}
                  label={formatProjectName(item, locale)}
                  value={describeProject(item, locale)}
                  onPress={() => model.openProject(item.id)}
                />
              )
            }
            empty={
              <BlankSlate
                icon={Building2}
                text={t(
                  msg`No projects yet. Tap + to add your first project and the people who get its forms.`,
                )}
              />
            }
          />
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
