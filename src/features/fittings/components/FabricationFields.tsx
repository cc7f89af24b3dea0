import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  Cells,
  MoreDetails,
  NumberField,
  PickField,
  TextField,
  TitledGroup,
} from '../../../components';
import { limits } from '../../../domain/limits';
import { useLocale } from '../../../hooks';
import type { Fitting } from '../domain/Fitting';
import { listEndFields } from '../domain/fittingFields';
import { endOptions, gaugeOptions } from '../domain/shopOptions';

interface FabricationFieldsProps {
  /** The field name of `fitting`. */
  name: string;
  fitting: Fitting;
}

/** The fields that are printed with the drawing and do not change it. */
export function FabricationFields({ name, fitting }: FabricationFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <TitledGroup title={t(msg`For the shop`)}>
      <Cells>
        <NumberField
          name={`${name}.qty`}
          kind="count"
          label={t(msg`Quantity`)}
          className="grow basis-20"
        />
        <PickField
          name={`${name}.gauge`}
          label={t(msg`Gauge`)}
          options={gaugeOptions}
          placeholder={t(msg`Shop standard`)}
          className="max-w-full grow basis-48"
        />
      </Cells>
      {listEndFields(fitting).map(({ key, label, shape }) => (
        <PickField
          key={key}
          name={`${name}.${key}`}
          label={t(label)}
          options={endOptions[shape]}
          placeholder={t(msg`Shop standard`)}
        />
      ))}
      <MoreDetails names={[`${name}.tag`, `${name}.note`]} spoken={t(msg`More fitting details`)}>
        <TextField
          name={`${name}.tag`}
          label={t(msg`Tag`)}
          hint={t(msg`The mark on the part, such as SA-4`)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          name={`${name}.note`}
          label={t(msg`Note`)}
          multiline
          limit={limits.cellCharacters}
        />
      </MoreDetails>
    </TitledGroup>
  );
}
