import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  RowLead,
  RowList,
  TextField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import type { WorkEntry } from '../domain/DailyReportData';

function WorkEntryFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.location`}
          label={title}
          placeholder={t(msg`Floor, room or grid`)}
        />
      </RowLead>
      <TextField
        name={`${name}.description`}
        label={t(msg`Work done`)}
        spoken={t(msg`Location ${rowNumber} work done`)}
        multiline
        limit={limits.cellCharacters}
      />
    </>
  );
}

const workRowKind: RowKind<WorkEntry> = {
  messages: {
    addLabel: msg`Add location`,
    getTitle: rowNumber => msg`Location ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove location ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove location ${rowNumber}?`,
  },
  cells: ['location', 'description'],
  Fields: WorkEntryFields,
  blank: () => ({ location: '', description: '' }),
  summary: ({ location, description }) => joinParts([location, description]),
};

export function WorkEntryList(): ReactElement {
  const { t } = useLocale();
  return <RowList title={t(msg`Work done`)} list={useRowList('data.work', workRowKind)} />;
}
