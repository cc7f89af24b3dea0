import { msg } from '@lingui/core/macro';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import {
  Cells,
  ChoiceField,
  Pill,
  PillGroup,
  TickField,
  TitledGroup,
  useChoices,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { hasShapeChoice, type Fitting } from '../domain/Fitting';
import {
  listOptionFields,
  shapeOption,
  type OptionField,
  type OptionKey,
} from '../domain/fittingOptions';
import { formatLength } from '../domain/lengths';
import { standardLengths } from '../domain/shopOptions';
import { useFittingEditor } from '../hooks/useFittingEditor';
import { useSizeLocale } from '../hooks/useSizeLocale';
import { DimensionInput } from './DimensionInput';

const titles = { inches: msg`Sizes in inches`, millimetres: msg`Sizes in millimetres` };

function OptionInput({ name, option }: { name: string; option: OptionField }): ReactElement {
  const { t } = useLocale();
  return (
    <ChoiceField
      name={`${name}.${option.key}`}
      label={t(option.label)}
      hint={option.hint && t(option.hint)}
      choices={useChoices(option.choiceLabels)}
      clearable={option.isOptional}
    />
  );
}

interface SizeFieldsProps {
  /** The field name of `fitting`. */
  name: string;
  fitting: Fitting;
  isNew: boolean;
}

/** The dimensions and the options that change the geometry. */
export function SizeFields({ name, fitting, isNew }: SizeFieldsProps): ReactElement {
  const locale = useSizeLocale();
  const { t } = locale;
  const { dimensionFields, focusNextField, setShape, setLength } = useFittingEditor(name, fitting);
  const shapeChoices = useChoices(shapeOption.choiceLabels);

  /** The dimensions that `optionKey` reveals, or the main ones if it is omitted. */
  const renderDimensions = (optionKey?: OptionKey): ReactNode => {
    const fields = dimensionFields.filter(field => field.optionKey === optionKey);
    return (
      fields.length > 0 && (
        <Cells>
          {fields.map(field => (
            <DimensionInput
              key={field.key}
              name={`${name}.${field.key}`}
              field={field}
              isBlank={fitting[field.key] === null}
              isNewFitting={isNew}
              isLast={field === dimensionFields.at(-1)}
              onSubmit={() => focusNextField(field.key)}
            />
          ))}
        </Cells>
      )
    );
  };

  return (
    <TitledGroup title={t(titles[locale.lengthUnit])}>
      {hasShapeChoice(fitting.type) && (
        <ChoiceField
          unlabelled
          name={`${name}.shape`}
          label={t(shapeOption.label)}
          choices={shapeChoices}
          onSelect={setShape}
        />
      )}
      {renderDimensions()}
      {fitting.type === 'straightDuct' && (
        <PillGroup name={t(msg`Standard lengths`)}>
          {standardLengths.map(({ inches, getLabel }) => (
            <Pill
              key={inches}
              label={t(getLabel(formatLength(inches, locale)))}
              on={fitting.lengthIn === inches}
              className="grow"
              onPress={() => setLength(inches)}
            />
          ))}
        </PillGroup>
      )}
      {listOptionFields(fitting).map(option => (
        <Fragment key={option.key}>
          <OptionInput name={name} option={option} />
          {renderDimensions(option.key)}
          {option.key === 'throat' && fitting.throat === 'square' && (
            <TickField name={`${name}.hasVanes`} label={t(msg`Turning vanes`)} />
          )}
        </Fragment>
      ))}
    </TitledGroup>
  );
}
