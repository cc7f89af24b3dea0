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
import type { Fitting } from '../domain/Fitting';
import { endOptions, gaugeOptions, listEndFields, shopStandard } from '../domain/fittingFields';

interface FabricationFieldsProps {
  /** The react-hook-form path of `fitting`. */
  name: string;
  fitting: Fitting;
}

/** The fields that are printed with the drawing and do not change it. */
export function FabricationFields({ name, fitting }: FabricationFieldsProps): ReactElement {
  return (
    <TitledGroup title="For the shop">
      <Cells>
        <NumberField name={`${name}.qty`} kind="count" label="Quantity" className="grow basis-20" />
        <PickField
          name={`${name}.gauge`}
          label="Gauge"
          options={gaugeOptions}
          placeholder={shopStandard}
          className="max-w-full grow basis-48"
        />
      </Cells>
      {listEndFields(fitting).map(({ key, label }) => (
        <PickField
          key={key}
          name={`${name}.${key}`}
          label={label}
          options={endOptions[fitting.shape]}
          placeholder={shopStandard}
        />
      ))}
      <MoreDetails names={[`${name}.tag`, `${name}.note`]} spoken="More fitting details">
        <TextField
          name={`${name}.tag`}
          label="Tag"
          hint="The mark on the part, such as SA-4"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField name={`${name}.note`} label="Note" multiline limit={limits.cellCharacters} />
      </MoreDetails>
    </TitledGroup>
  );
}
