import { msg } from '@lingui/core/macro';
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
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { itemRowMessages } from '../../itemRowMessages';
import type { TransmittalItem } from '../domain/TransmittalData';

function TransmittalItemFields({
  name,
  title,
  rowNumber,
  removeButton,
}: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.desc`}
          label={title}
          spoken={t(msg`Item ${rowNumber} description`)}
          placeholder={t(msg`Description`)}
        />
      </RowLead>
      <Cells>
        <TextField
          name={`${name}.docNo`}
          label={t(msg`Document number`)}
          spoken={t(msg`Item ${rowNumber} document number`)}
          autoCapitalize="characters"
          autoCorrect={false}
          className="grow-[2] basis-36"
        />
        <NumberField
          name={`${name}.copies`}
          kind="count"
          label={t(msg`Copies`)}
          spoken={t(msg`Item ${rowNumber} copies`)}
          className="grow basis-20"
        />
      </Cells>
      <MoreDetails names={[`${name}.revision`]} spoken={t(msg`Item ${rowNumber} more details`)}>
        <TextField
          name={`${name}.revision`}
          label={t(msg`Revision`)}
          spoken={t(msg`Item ${rowNumber} revision`)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </MoreDetails>
    </>
  );
}

const itemRowKind: RowKind<TransmittalItem> = {
  messages: itemRowMessages,
  cells: ['desc', 'docNo', 'copies'],
  Fields: TransmittalItemFields,
  blank: () => ({ desc: '', copies: null, docNo: '', revision: '' }),
  summary: (item, { locale }) =>
    joinParts([item.desc, item.docNo, item.revision, formatNumericInput(item.copies, locale)]),
};

export function TransmittalItemList(): ReactElement {
  const { t } = useLocale();
  return <RowList title={t(msg`Items`)} list={useRowList('data.items', itemRowKind)} />;
}
