import type { ReactElement } from 'react';
import { Cells, MoreDetails, PickField, TitledGroup } from '../../../../components';

const materialOptions = ['Galvanized', 'Paint-grip', 'Aluminum', 'Stainless', 'Black steel'];
const linerOptions = ['None', '1/2 in', '1 in', '1 1/2 in', '2 in'];

export function MaterialDetails(): ReactElement {
  return (
    <TitledGroup title="Material and liner">
      <MoreDetails
        names={['data.material', 'data.liner']}
        spoken="More details of material and liner"
      >
        <Cells>
          <PickField
            name="data.material"
            label="Material"
            placeholder="Shop standard"
            options={materialOptions}
            className="grow basis-44"
          />
          <PickField
            name="data.liner"
            label="Liner"
            placeholder="None"
            options={linerOptions}
            className="grow basis-32"
          />
        </Cells>
      </MoreDetails>
    </TitledGroup>
  );
}
