import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  Cells,
  ChoiceField,
  MoreDetails,
  PickField,
  TextField,
  TitledGroup,
  useChoices,
  type EditorSectionProps,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { useLocale } from '../../../../hooks';
import { termsVocabulary } from '../domain/paymentTerms';
import { kindNames } from '../domain/WorkOrderData';
import { ItemLines, LabourLines } from './PricedLines';
import { TotalsGroup } from './TotalsGroup';

export function WorkOrderSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  const kindChoices = useChoices(kindNames);
  return (
    <Page>
      <TitledGroup title={t(msg`Job`)}>
        <ChoiceField name="data.kind" label={t(msg`Document`)} choices={kindChoices} />
        <TextField name="data.jobDesc" label={t(msg`Job description`)} multiline />
        <MoreDetails names={['data.billTo', 'data.po', 'data.terms']}>
          <TextField
            name="data.billTo"
            label={t(msg`Bill-to address`)}
            autoCapitalize="words"
            multiline
            limit={limits.cellCharacters}
          />
          <Cells>
            <TextField
              name="data.po"
              label={t(msg`PO number`)}
              autoCapitalize="characters"
              autoCorrect={false}
              className="grow basis-28"
            />
            <PickField
              name="data.terms"
              label={t(msg`Terms`)}
              options={termsVocabulary.options}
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
