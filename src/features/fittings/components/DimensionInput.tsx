import { useState, type ReactElement } from 'react';
import { NumberField } from '../../../components';

import type { DimensionField } from '../domain/fittingFields';
import { useSizeLocale } from '../hooks/useSizeLocale';

interface DimensionInputProps {
  /** The field name of the dimension. */
  name: string;
  field: DimensionField;
  isBlank: boolean;
  isNewFitting: boolean;
  isLast: boolean;
  onSubmit(): void;
}

/** In a new fitting, "Required" appears only after the field has held a value and been cleared. */
export function DimensionInput({
  name,
  field,
  isBlank,
  isNewFitting,
  isLast,
  onSubmit,
}: DimensionInputProps): ReactElement {
  const { t, lengthUnit } = useSizeLocale();
  const [isPristine, setIsPristine] = useState(isNewFitting);
  if (isPristine && !isBlank) {
    setIsPristine(false);
  }
  return (
    <NumberField
      name={name}
      kind={field.key === 'angleDeg' ? 'degrees' : lengthUnit}
      label={t(field.label)}
      hint={field.hint && t(field.hint)}
      placeholder={field.placeholder && t(field.placeholder)}
      hideFormError={isPristine}
      className="min-w-[40%] grow basis-28"
      enterKeyHint={isLast ? 'done' : 'next'}
      blurOnSubmit={false}
      onSubmitEditing={onSubmit}
    />
  );
}
