import { msg } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import {
  Cells,
  MoreDetails,
  PickField,
  TextField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { useLocale } from '../../../../hooks';
import { termsVocabulary } from '../domain/paymentTerms';
import { CreditLines } from './CreditLines';
import { KindChoice } from './KindChoice';
import { KindFields } from './KindFields';
import { ItemLines, LabourLines } from './PricedLines';
import { PricingOptions, PricingOptionsContext } from './PricingOptions';
import { TotalsGroup } from './TotalsGroup';

const optionalFieldNames = [
  'data.billTo',
  'data.po',
  'data.terms',
  'data.itemMarkupPct',
  'data.labourMarkupPct',
];

export function WorkOrderSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  const [arePricingOptionsVisible, setArePricingOptionsVisible] = useState(false);
  return (
    <Page>
      <TitledGroup title={t(msg`Job`)}>
        <KindChoice />
        <TextField name="data.jobDesc" label={t(msg`Job description`)} multiline />
        <MoreDetails names={optionalFieldNames}>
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
          <PricingOptions onVisibilityChange={setArePricingOptionsVisible} />
        </MoreDetails>
      </TitledGroup>
      <KindFields kinds={['ticket']} />
      <PricingOptionsContext.Provider value={arePricingOptionsVisible}>
        <ItemLines />
        <LabourLines />
        <CreditLines />
      </PricingOptionsContext.Provider>
      <TotalsGroup />
      <KindFields kinds={['quote', 'invoice']} />
    </Page>
  );
}
