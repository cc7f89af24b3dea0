import type { ReactElement } from 'react';
import {
  Cells,
  ChoiceField,
  choicesOf,
  MoreDetails,
  PickField,
  TextField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { kindNames, paymentTerms } from '../domain/WorkOrderData';
import { ItemLines, LabourLines } from './PricedLines';
import { TotalsGroup } from './TotalsGroup';

export function WorkOrderSection({ Page }: EditorSectionProps): ReactElement {
  return (
    <Page>
      <TitledGroup title="Job">
        <ChoiceField name="data.kind" label="Document" choices={choicesOf(kindNames)} />
        <TextField name="data.jobDesc" label="Job description" multiline />
        <MoreDetails names={['data.billTo', 'data.po', 'data.terms']}>
          <TextField
            name="data.billTo"
            label="Bill-to address"
            autoCapitalize="words"
            multiline
            limit={limits.cellCharacters}
          />
          <Cells>
            <TextField
              name="data.po"
              label="PO number"
              autoCapitalize="characters"
              autoCorrect={false}
              className="grow basis-28"
            />
            <PickField
              name="data.terms"
              label="Terms"
              options={paymentTerms}
              className="grow basis-40"
            />
          </Cells>
        </MoreDetails>
      </TitledGroup>
      <ItemLines />
      <LabourLines />
      <TotalsGroup />
    </Page>
  );
}
