import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  ChoiceField,
  RowLead,
  RowList,
  TextField,
  useChoices,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { riskNames, type HazardRow } from '../domain/HazardData';
import { HazardPickList } from './HazardPickList';

function HazardFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  const riskChoices = useChoices(riskNames);
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.hazard`}
          label={title}
          spoken={t(msg`Hazard ${rowNumber} description`)}
          placeholder={t(msg`What could cause harm`)}
        />
      </RowLead>
      <ChoiceField
        name={`${name}.risk`}
        label={t(msg`Risk`)}
        spoken={t(msg`Hazard ${rowNumber} risk`)}
        choices={riskChoices}
        alarmValue="high"
        clearable
      />
      <TextField
        name={`${name}.control`}
        label={t(msg`Control`)}
        spoken={t(msg`Hazard ${rowNumber} control`)}
        multiline
        limit={limits.cellCharacters}
      />
    </>
  );
}

const hazardRowKind: RowKind<HazardRow> = {
  messages: {
    addLabel: msg`Add hazard`,
    getTitle: rowNumber => msg`Hazard ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove hazard ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove hazard ${rowNumber}?`,
  },
  cells: ['hazard', 'control'],
  Fields: HazardFields,
  blank: () => ({ hazard: '', risk: null, control: '' }),
  summary: ({ hazard, risk, control }, { locale, resolveText }) =>
    joinParts([resolveText(hazard), risk && locale.t(riskNames[risk]), resolveText(control)]),
};

export function HazardList(): ReactElement {
  const { t } = useLocale();
  const list = useRowList('data.hazards', hazardRowKind);
  return (
    <RowList title={t(msg`Hazards`)} list={list}>
      <HazardPickList list={list} />
    </RowList>
  );
}
