import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Cells, ChoiceField, TickField, TitledGroup, useChoices } from '../../../components';
import type { Message } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import type { Fitting } from '../domain/Fitting';
import { resolveFitting } from '../domain/resolveFitting';
import { useFittingEditor } from '../hooks/useFittingEditor';
import { DimensionInput } from './DimensionInput';

type OptionLabels<Key extends keyof Fitting> = Record<Fitting[Key] & string, Message>;

const shapeLabels: OptionLabels<'shape'> = { rectangular: msg`Rectangular`, round: msg`Round` };
const throatLabels: OptionLabels<'throat'> = { radius: msg`Radius`, square: msg`Square` };
const offsetAxisLabels: OptionLabels<'offsetAxis'> = {
  width: msg`Across the width`,
  height: msg`Across the height`,
};
const horizontalLabels: OptionLabels<'horizontalAlignment'> = {
  centred: msg`Centred`,
  left: msg`Flat left`,
  right: msg`Flat right`,
};
const verticalLabels: OptionLabels<'verticalAlignment'> = {
  centred: msg`Centred`,
  top: msg`Flat on top`,
  bottom: msg`Flat on bottom`,
};

interface SizeFieldsProps {
  /** The react-hook-form path of `fitting`. */
  name: string;
  fitting: Fitting;
  isNew: boolean;
}

/** The dimensions and the options that change the geometry. */
export function SizeFields({ name, fitting, isNew }: SizeFieldsProps): ReactElement {
  const { t } = useLocale();
  const { dimensionFields, focusNextField } = useFittingEditor(name, fitting);
  const { type, shape, throat, heightIn, outHeightIn } = resolveFitting(fitting);
  const shapeChoices = useChoices(shapeLabels);
  const throatChoices = useChoices(throatLabels);
  const offsetAxisChoices = useChoices(offsetAxisLabels);
  const horizontalChoices = useChoices(horizontalLabels);
  const verticalChoices = useChoices(verticalLabels);
  const hasShapeChoice = type === 'reducer' || type === 'endCap' || type === 'tee';
  const isTaper = type === 'transition' || type === 'reducer';
  const isRectangularElbow = type === 'rectangularElbow';
  return (
    <TitledGroup title={t(msg`Sizes in inches`)}>
      {hasShapeChoice && (
        <ChoiceField
          unlabelled
          name={`${name}.shape`}
          label={t(msg`Shape`)}
          choices={shapeChoices}
        />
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
        <ChoiceField name={`${name}.throat`} label={t(msg`Throat`)} choices={throatChoices} />
      )}
      {isRectangularElbow && throat === 'square' && (
        <TickField name={`${name}.hasVanes`} label={t(msg`Turning vanes`)} />
      )}
      {type === 'offset' && (
        <ChoiceField
          name={`${name}.offsetAxis`}
          label={t(msg`Direction`)}
          choices={offsetAxisChoices}
        />
      )}
      {isTaper && shape === 'rectangular' && (
        <ChoiceField
          name={`${name}.horizontalAlignment`}
          label={t(msg`Sides, looking downstream`)}
          choices={horizontalChoices}
        />
      )}
      {(isTaper || (isRectangularElbow && heightIn !== outHeightIn)) && (
        <ChoiceField
          name={`${name}.verticalAlignment`}
          label={t(msg`Top and bottom`)}
          hint={isRectangularElbow ? t(msg`The top is the cheek in the drawing.`) : undefined}
          choices={verticalChoices}
        />
      )}
    </TitledGroup>
  );
}
