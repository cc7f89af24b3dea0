import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Cells, MoreDetails, PickField, TickField, TitledGroup } from '../../../components';
import { useLocale } from '../../../hooks';
import {
  endOptions,
  gaugeOptions,
  linerVocabulary,
  materialVocabulary,
  pressureClassVocabulary,
} from '../domain/shopOptions';
import { LengthUnitField } from './LengthUnitField';

const fieldNames = [
  'data.isMetric',
  'data.defaultGauge',
  'data.defaultRectangularEnd',
  'data.defaultRoundEnd',
  'data.material',
  'data.liner',
  'data.pressureClass',
];

/** The fields of a `FittingOrder` that are set once for all of its fittings. */
export function FittingOrderFields(): ReactElement {
  const { t } = useLocale();
  const placeholder = t(msg`Shop standard`);
  return (
    <TitledGroup title={t(msg`Units, gauge and material`)}>
      <MoreDetails names={fieldNames} spoken={t(msg`More details for all fittings`)}>
        <LengthUnitField />
        <PickField
          name="data.defaultGauge"
          label={t(msg`Gauge for new fittings`)}
          placeholder={placeholder}
          options={gaugeOptions}
        />
        <PickField
          name="data.defaultRectangularEnd"
          label={t(msg`Ends for new rectangular fittings`)}
          placeholder={placeholder}
          options={endOptions.rectangular}
        />
        <PickField
          name="data.defaultRoundEnd"
          label={t(msg`Ends for new round fittings`)}
          hint={t(msg`A crimp or coupling goes on the outlet, with a plain inlet.`)}
          placeholder={placeholder}
          options={endOptions.round}
        />
        <Cells>
          <PickField
            name="data.material"
            label={t(msg`Material`)}
            placeholder={placeholder}
            options={materialVocabulary.options}
            className="grow basis-44"
          />
          <PickField
            name="data.liner"
            label={t(msg`Liner`)}
            placeholder={t(msg`None`)}
            options={linerVocabulary.options}
            className="grow basis-32"
          />
        </Cells>
        <PickField
          name="data.pressureClass"
          label={t(msg`Pressure class`)}
          options={pressureClassVocabulary.options}
        />
        <TickField
          name="data.printsPieceList"
          label={t(msg`Print a piece list`)}
          hint={t(msg`With five or more fittings`)}
        />
      </MoreDetails>
    </TitledGroup>
  );
}
