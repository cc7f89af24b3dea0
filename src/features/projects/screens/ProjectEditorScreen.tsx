import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  ChoiceField,
  EditPage,
  languageChoices,
  MoreDetails,
  Panel,
  TextField,
} from '../../../components';
import { limits } from '../../../domain/limits';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { ContactList } from '../components/ContactList';
import { StandingRecipients } from '../components/StandingRecipients';
import { useProjectEditor } from '../hooks/useProjectEditor';

export function ProjectEditorScreen({ route }: RouteProps<'ProjectEditor'>): ReactElement {
  const { t } = useLocale();
  const { projectId } = route.params;
  return (
    <EditPage
      title={projectId ? t(msg`Edit project`) : t(msg`New project`)}
      plan={useProjectEditor(projectId)}
    >
      <Panel>
        <TextField name="name" label={t(msg`Project name`)} autoCapitalize="words" />
        <TextField
          name="jobNumber"
          label={t(msg`Job number`)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          name="siteAddress"
          label={t(msg`Site address`)}
          autoCapitalize="words"
          multiline
          limit={limits.cellCharacters}
        />
        <MoreDetails names={['clientCompany', 'billingAddress', 'po', 'language']}>
          <TextField
            name="clientCompany"
            label={t(msg`Client’s company`)}
            autoCapitalize="words"
            limit={200}
          />
          <TextField
            name="billingAddress"
            label={t(msg`Billing address`)}
            autoCapitalize="words"
            multiline
            limit={500}
          />
          <TextField
            name="po"
            label={t(msg`PO number`)}
            hint={t(msg`New work orders and invoices start with these three.`)}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <ChoiceField
            name="language"
            label={t(msg`PDF language`)}
            hint={t(msg`With none chosen, this project uses the one in Settings.`)}
            choices={languageChoices}
            clearable
          />
        </MoreDetails>
      </Panel>
      <ContactList />
      <StandingRecipients />
    </EditPage>
  );
}
