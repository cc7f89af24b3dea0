import { msg } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Cells,
  DateField,
  Panel,
  TextField,
  TicksField,
  Txt,
  useBoundField,
  useScrollOnFocusRequest,
} from '../../../components';
import {
  resolveContact,
  type JobProject,
  type SiteContact,
} from '../../../domain/entities/JobProject';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { ContactChooser } from '../../projects';

interface HeaderFieldsProps {
  project: JobProject;
  /** The To that a signed or sent form prints. */
  printedTo: string | undefined;
}

export const HeaderFields = memo(function HeaderFieldsView({
  project,
  printedTo,
}: HeaderFieldsProps): ReactElement {
  const { t } = useLocale();
  const to = useBoundField<SiteContact | null>('to');
  const others = project.contacts.filter(({ id, email }) => email && id !== to.value?.id);
  return (
    <Panel>
      <View>
        <Txt variant="label" tone="muted">
          {t(msg`Project`)}
        </Txt>
        <Txt variant="strong">{joinParts([project.name, project.jobNumber])}</Txt>
      </View>
      <Cells>
        <DateField name="date" label={t(msg`Date`)} className="grow basis-40" />
        <TextField
          name="from"
          label={t(msg`From`)}
          autoCapitalize="words"
          className="grow-[4] basis-28"
        />
      </Cells>
      <View ref={useScrollOnFocusRequest('to')}>
        <ContactChooser
          label={t(msg`To`)}
          project={project}
          value={to.value}
          onChange={to.set}
          hint={
            printedTo && printedTo !== resolveContact(to.value, project)?.name
              ? t(msg`The PDF still names ${printedTo}.`)
              : undefined
          }
        />
      </View>
      {others.length > 0 && (
        <TicksField
          name="copyTo"
          label={t(msg`Copy to`)}
          choices={others.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </Panel>
  );
});
