import { msg } from '@lingui/core/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Cells,
  ChoiceField,
  EditPage,
  NumberField,
  Panel,
  PushButton,
  TextField,
  useChoices,
} from '../../../components';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { maxFieldLengths } from '../domain/PriceList';
import { priceKindLabels } from '../domain/priceText';
import { usePriceEditor } from '../hooks/usePriceEditor';

function RateFields({ currency }: { currency: string | undefined }): ReactElement {
  const { t } = useLocale();
  const isLabour = useWatch({ name: 'kind' }) === 'labour';
  return (
    <Cells>
      <NumberField
        name="rate"
        kind="amount"
        currency={currency}
        label={isLabour ? t(msg`Price per hour`) : t(msg`Selling price`)}
        className="grow basis-28"
      />
      {!isLabour && (
        <TextField
          name="unit"
          label={t(msg`Unit`)}
          limit={maxFieldLengths.unit}
          autoCapitalize="none"
          autoCorrect={false}
          className="grow basis-28"
        />
      )}
    </Cells>
  );
}

export function PriceEditorScreen({ route }: RouteProps<'PriceEditor'>): ReactElement {
  const { t } = useLocale();
  const { priceId } = route.params;
  const { plan, currency, deletePrice } = usePriceEditor(route.params);
  const kindChoices = useChoices(priceKindLabels);
  return (
    <EditPage title={priceId ? t(msg`Edit price`) : t(msg`New price`)} plan={plan}>
      <Panel>
        <ChoiceField name="kind" label={t(msg`Item or labour`)} unlabelled choices={kindChoices} />
        <TextField
          name="description"
          label={t(msg`Description`)}
          limit={maxFieldLengths.description}
        />
        <RateFields currency={currency} />
        <TextField
          name="code"
          label={t(msg`Code`)}
          hint={t(msg`Optional. An import updates the price with the same code.`)}
          limit={maxFieldLengths.code}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
      {priceId ? (
        <PushButton
          label={t(msg`Delete price`)}
          icon={Trash2}
          look="danger"
          onPress={() => deletePrice(priceId)}
        />
      ) : null}
    </EditPage>
  );
}
