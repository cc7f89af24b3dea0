import type { ReactElement } from 'react';
import { EditPage, Panel, TextField } from '../../../components';
import { limits } from '../../../domain/limits';
import type { RouteProps } from '../../../navigation';
import { ContactList } from '../components/ContactList';
import { StandingRecipients } from '../components/StandingRecipients';
import { useProjectEditor } from '../hooks/useProjectEditor';

export function ProjectEditorScreen({ route }: RouteProps<'ProjectEditor'>): ReactElement {
  const { projectId } = route.params;
  return (
    <EditPage title={projectId ? 'Edit project' : 'New project'} plan={useProjectEditor(projectId)}>
      <Panel>
        <TextField name="name" label="Project name" autoCapitalize="words" />
        <TextField
          name="jobNumber"
          label="Job number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          name="siteAddress"
          label="Site address"
          autoCapitalize="words"
          multiline
          limit={limits.cellCharacters}
        />
      </Panel>
      <ContactList />
      <StandingRecipients />
    </EditPage>
  );
}
