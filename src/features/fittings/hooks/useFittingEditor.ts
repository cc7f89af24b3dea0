import { useContext, useEffect } from 'react';

import { Keyboard } from 'react-native';
import { FocusContext, useFieldWriter } from '../../../components';
import { isInvalidInput } from '../../../domain/entities/NumericInput';
import { inchKeys, type DimensionKey, type Fitting } from '../domain/Fitting';
import { listDimensionFields, type DimensionField } from '../domain/fittingFields';

export interface FittingEditorModel {
  dimensionFields: DimensionField[];
  /** Handles the keyboard's Next key. After the last dimension it dismisses the keyboard. */
  focusNextField(currentKey: DimensionKey): void;
}

/** `name` is the react-hook-form path of `fitting`. */
export function useFittingEditor(name: string, fitting: Fitting): FittingEditorModel {
  const writeFields = useFieldWriter();
  const focus = useContext(FocusContext);
  const dimensionFields = listDimensionFields(fitting);

  // Changing the shape or throat hides fields. Invalid text in a hidden field would block the form.
  useEffect(() => {
    const visibleKeys = listDimensionFields(fitting).map(({ key }) => key);
    for (const key of inchKeys) {
      const figure = fitting[key];
      if (isInvalidInput(figure) && !visibleKeys.includes(key)) {
        writeFields({ [`${name}.${key}`]: figure.held });
      }
    }
  }, [fitting, name, writeFields]);

  return {
    dimensionFields,
    focusNextField: currentKey => {
      const nextField =
        dimensionFields[dimensionFields.findIndex(({ key }) => key === currentKey) + 1];
      if (nextField) {
        focus.request(`${name}.${nextField.key}`);
      } else {
        Keyboard.dismiss();
      }
    },
  };
}
