import type { ReactElement } from 'react';
import { Cells, ChoiceField, choicesOf, TickField, TitledGroup } from '../../../components';
import type { Fitting } from '../domain/Fitting';
import { resolveFitting } from '../domain/resolveFitting';
import { useFittingEditor } from '../hooks/useFittingEditor';
import { DimensionInput } from './DimensionInput';

const shapeChoices = choicesOf<Fitting['shape']>({ rectangular: 'Rectangular', round: 'Round' });
const throatChoices = choicesOf<Fitting['throat']>({ radius: 'Radius', square: 'Square' });
const offsetAxisChoices = choicesOf<Fitting['offsetAxis']>({
  width: 'Across the width',
  height: 'Across the height',
});
const horizontalChoices = choicesOf<Fitting['horizontalAlignment']>({
  centred: 'Centred',
  left: 'Flat left',
  right: 'Flat right',
});
const verticalChoices = choicesOf<Fitting['verticalAlignment']>({
  centred: 'Centred',
  top: 'Flat on top',
  bottom: 'Flat on bottom',
});

interface SizeFieldsProps {
  /** The react-hook-form path of `fitting`. */
  name: string;
  fitting: Fitting;
  isNew: boolean;
}

/** The dimensions and the options that change the geometry. */
export function SizeFields({ name, fitting, isNew }: SizeFieldsProps): ReactElement {
  const { dimensionFields, focusNextField } = useFittingEditor(name, fitting);
  const { type, shape, throat, heightIn, outHeightIn } = resolveFitting(fitting);
  const hasShapeChoice = type === 'reducer' || type === 'endCap' || type === 'tee';
  const isTaper = type === 'transition' || type === 'reducer';
  const isRectangularElbow = type === 'rectangularElbow';
  return (
    <TitledGroup title="Sizes in inches">
      {hasShapeChoice && (
        <ChoiceField unlabelled name={`${name}.shape`} label="Shape" choices={shapeChoices} />
      )}
      <Cells>
        {dimensionFields.map((field, index) => (
          <DimensionInput
            key={field.key}
            name={`${name}.${field.key}`}
            field={field}
            isBlank={fitting[field.key] === null}
            isNewFitting={isNew}
            isLast={index === dimensionFields.length - 1}
            onSubmit={() => focusNextField(field.key)}
          />
        ))}
      </Cells>
      {isRectangularElbow && (
        <ChoiceField name={`${name}.throat`} label="Throat" choices={throatChoices} />
      )}
      {isRectangularElbow && throat === 'square' && (
        <TickField name={`${name}.hasVanes`} label="Turning vanes" />
      )}
      {type === 'offset' && (
        <ChoiceField name={`${name}.offsetAxis`} label="Direction" choices={offsetAxisChoices} />
      )}
      {isTaper && shape === 'rectangular' && (
        <ChoiceField
          name={`${name}.horizontalAlignment`}
          label="Sides, looking downstream"
          choices={horizontalChoices}
        />
      )}
      {(isTaper || (isRectangularElbow && heightIn !== outHeightIn)) && (
        <ChoiceField
          name={`${name}.verticalAlignment`}
          label="Top and bottom"
          hint={isRectangularElbow ? 'The top is the cheek in the drawing.' : undefined}
          choices={verticalChoices}
        />
      )}
    </TitledGroup>
  );
}
