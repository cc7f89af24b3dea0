import type { ReactElement } from 'react';
import {
  Cells,
  MoreDetails,
  NumberField,
  RowLead,
  RowList,
  TextField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { formatNumericInput } from '../../../../domain/services/numbers';
import { joinParts } from '../../../../domain/services/text';
import type { TransmittalItem } from '../domain/TransmittalData';

function TransmittalItemFields({ name, title, removeButton }: RowFieldsProps): ReactElement {
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.desc`}
          label={title}
          spoken={`${title} description`}
          placeholder="Description"
        />
      </RowLead>
      <Cells>
        <TextField
          name={`${name}.docNo`}
          label="Document number"
          spoken={`${title} document number`}
          autoCapitalize="characters"
          autoCorrect={false}
          className="grow-[2] basis-36"
        />
        <NumberField
          name={`${name}.copies`}
          kind="count"
          label="Copies"
          spoken={`${title} copies`}
          className="grow basis-20"
        />
      </Cells>
      <MoreDetails names={[`${name}.revision`]} spoken={`${title} more details`}>
        <TextField
          name={`${name}.revision`}
          label="Revision"
          spoken={`${title} revision`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </MoreDetails>
    </>
  );
}

const itemRowKind: RowKind<TransmittalItem> = {
  noun: 'Item',
  cells: ['desc', 'docNo', 'copies'],
  Fields: TransmittalItemFields,
  blank: () => ({ desc: '', copies: null, docNo: '', revision: '' }),
  summary: item =>
    joinParts([item.desc, item.docNo, item.revision, formatNumericInput(item.copies)]),
};

export function TransmittalItemList(): ReactElement {
  return <RowList title="Items" list={useRowList('data.items', itemRowKind)} />;
}
